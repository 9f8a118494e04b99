import { create } from "zustand";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ReasonRequest {
  fieldLabel: string;
  /** If this fails, the dialog stays open with the failure and the typed reason. */
  send(reason: string): Promise<unknown>;
}

export interface OpenQuestion extends Question {
  reasonRequest?: ReasonRequest;
  answer(agreed: boolean): void;
}

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

function ask(question: Omit<OpenQuestion, "answer">): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed: boolean) {
      useQuestion.setState({ question: null });
      resolve(agreed);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export const confirm = (question: Question) => ask(question);

/** Resolves to true once the reason is sent, and to false if the member cancels. */
export const askReason = ({ fieldLabel, send, ...question }: Question & ReasonRequest) =>
  ask({ ...question, reasonRequest: { fieldLabel, send } });
