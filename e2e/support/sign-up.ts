import { addPhotos, fill, fillDate, press } from "./fixtures";

export async function signIn(page, phone) {
  await fill(page, { "Phone number": phone });
  await press(page, "Send code");
  await fill(page, { "6-digit code": "000000" });
  await press(page, "Sign in");
}

export async function signUp(page, phone, name) {
  await signIn(page, phone);
  await fill(page, { "Full name": name, City: "jai" });
  await press(page, "Jaipur");
  await fillDate(page, "Date of birth", "1968-3-9");
  await addPhotos(page);
  await press(page, "Create my card");
}
