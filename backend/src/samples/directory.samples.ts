import type { Context } from "../context";
import type { Actor } from "../services/actor";
import { dateOf, localTime } from "../services/calendar";
import { decideListing, submitListing } from "../services/directory/listings.service";
import { createSthanak } from "../services/directory/sthanaks.service";
import { createVihaar } from "../services/vihaar/vihaar.service";
import { addSampleMember, addSamplePicture } from "./sample-members";

/** In the range that North America keeps for fiction, so a tap rings nobody. */
const fictionalPhone = (index: number) => `+1202555015${index}`;

const CERTIFICATE = `<rect width="400" height="400" fill="#fffdf5"/>
  <rect x="24" y="24" width="352" height="352" fill="none" stroke="#b8401c" stroke-width="6"/>
  <path d="M110 110h180M80 170h240M80 205h240M80 240h150" stroke="#9c7b6e" stroke-width="10"/>
  <circle cx="295" cy="305" r="36" fill="#ff8560"/>`;

const PROFESSIONALS = [
  ["Dr. Sample Mehta", "Doctor", "MBBS, MD", "Jaipur", "Family medicine. Mornings, Monday to Saturday."],
  [
    "Sample Kothari",
    "Chartered accountant",
    "B.Com, FCA",
    "Ahmedabad",
    "GST and income tax for small shops and trusts.",
  ],
  ["Sample Lodha", "Lawyer", "LL.B.", "Jaipur", "Property papers, wills and trust deeds."],
  ["Sample Doshi", "Architect", "B.Arch.", "Surat", "Homes and community halls."],
] as const;

const STHANAKS = [
  { name: "Sample Mahavir Bhavan", address: "1 Example Marg", city: "Jaipur", lat: 26.91, lng: 75.79 },
  { name: "Sample Samayik Bhavan", address: "2 Example Road", city: "Ahmedabad", lat: 23.02, lng: 72.57 },
  { name: "Sample Swadhyay Sthanak", address: "3 Example Chowk", city: "Indore" },
];

async function loadProfessionals(ctx: Context, admin: Actor): Promise<void> {
  for (const [index, [name, profession, qualification, city, description]] of PROFESSIONALS.entries()) {
    const member = await addSampleMember(ctx, `professional${index + 1}@example.org`, name, city);
    const { id } = await submitListing(ctx, member, {
      profession,
      qualification,
      city,
      description,
      regNo: `SAMPLE-${index + 1}`,
      phone: fictionalPhone(index),
      proofUrl: await addSamplePicture(ctx, member, "proof", CERTIFICATE),
    });
    // The last one waits in the admin's queue.
    if (index < PROFESSIONALS.length - 1) await decideListing(ctx, admin, id, { status: "verified" });
  }
}

export async function loadDirectorySamples(ctx: Context, admin: Actor): Promise<void> {
  await loadProfessionals(ctx, admin);

  const contacts = [
    { label: "Office", phone: fictionalPhone(8) },
    { label: "Secretary", phone: fictionalPhone(9) },
  ];
  for (const sthanak of STHANAKS) await createSthanak(ctx, admin, { ...sthanak, contacts });

  const inDays = (days: number) => dateOf(localTime(ctx).plus({ days }));
  await createVihaar(ctx, admin, {
    title: "Sample Sadhvi Ji M.Sa., adi thana 3",
    currentPlace: "Sample Samayik Bhavan, Ahmedabad",
    fromDate: inDays(-10),
  });
  await createVihaar(ctx, admin, {
    title: "Sample Muni Ji M.Sa., adi thana 4",
    currentPlace: "Sample Mahavir Bhavan, Jaipur",
    nextPlace: "Example Village",
    fromDate: inDays(-2),
    toDate: inDays(3),
  });
}
