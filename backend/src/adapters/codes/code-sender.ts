import type { IdentifierInput, SignInMethod } from "@hub/contract/auth";

export interface CodeSender {
  methods: SignInMethod[];
  send(to: IdentifierInput, code: string): Promise<void>;
}
