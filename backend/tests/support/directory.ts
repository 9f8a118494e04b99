import { ok } from "./api";

export const PDF = Buffer.from("%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n");

export const LISTING = {
  profession: "Doctor",
  qualification: "MBBS",
  regNo: "RMC-1001",
  city: "Jaipur",
  phone: "98765 43210",
  description: "Family medicine",
};

export const STHANAK = {
  name: "Mahavir Bhavan",
  address: "1 Example Marg",
  city: "Jaipur",
  lat: 26.91,
  lng: 75.79,
  contacts: [{ label: "Office", phone: "+919876543210" }],
};

export const VIHAAR = { title: "Test Muni Ji M.Sa., adi thana 4", currentPlace: "Beawar", fromDate: "2027-01-05" };

export const submitListing = async (member, details = {}) =>
  ok(member.put("/me/professional", { ...LISTING, proofUrl: await member.upload("proof", PDF), ...details }));
