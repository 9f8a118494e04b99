import { randomUUID } from "node:crypto";
import { http } from "../../src/api/client";
import { saveSession } from "../../src/store/session.store";

async function expectSuccess(request) {
  const { status, data } = await http.request(request);
  if (status >= 300) throw new Error(`${request.url}: ${status} ${JSON.stringify(data)}`);
  return data;
}

const callerWith = (accessToken) => (method, url, data?) =>
  expectSuccess({ method, url, data, headers: { Authorization: `Bearer ${accessToken}` } });

export const asAdmin = callerWith(process.env.ADMIN_TOKEN);

/** A member made through the API, with `api(method, url, body)` to act as them. */
export async function join(email = `${randomUUID()}@example.org`) {
  await expectSuccess({ method: "post", url: "/auth/request-code", data: { email } });
  const { member, ...tokens } = await expectSuccess({
    method: "post",
    url: "/auth/verify",
    data: { email, code: "000000" },
  });
  const api = callerWith(tokens.accessToken);
  return {
    tokens,
    api,
    me: member ?? (await api("post", "/me", { name: "Asha Shah", city: "Surat", dob: "1975-02-11" })),
  };
}

export async function joinOnThisPhone() {
  const member = await join();
  await saveSession({ ...member.tokens, hasProfile: true });
  return member;
}

/** Opens a store for the member, and has the treasurer record its first payment. */
export async function openPaidStore({ api }) {
  const [{ id: planId, priceMinor }] = (await api("get", "/store-plans")).items;
  const details = { name: "Asha Sweets", category: "food", city: "Surat", description: "Made at home." };
  const store = await api("post", "/stores", { ...details, phone: "98765 43210", planId });
  const payment = { planId, method: "cash", amountMinor: priceMinor, paidOn: "2025-01-01" };
  await asAdmin("post", `/admin/stores/${store.id}/payments`, payment);
  return store;
}
