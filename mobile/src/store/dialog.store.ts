import { create } from "zustand";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  /** With this, the answer is a line of text that the member types. */
  fieldLabel?: string;
  answer(text: string | null): void;
}

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

function ask(question: Omit<OpenQuestion, "answer">): Promise<string | null> {
  useQuestion.getState().question?.answer(null);
  return new Promise((resolve) => {
    function answer(text: string | null) {
      useQuestion.setState({ question: null });
      resolve(text);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export const confirm = async (question: Question) => (await ask(question)) !== null;

/** The typed reason, or null if the member cancels. */
export const askReason = (question: Question & { fieldLabel: string }) => ask(question);
