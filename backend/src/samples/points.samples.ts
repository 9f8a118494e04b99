import type { Context } from "../context";
import type { Actor } from "../services/actor";
import { createBenefit } from "../services/points/benefit-editor.service";
import { addSamplePicture } from "./sample-members";

const SAMPLE_BENEFITS = [
  {
    title: "Sample library pass",
    description: "Borrow two books for a month. Free with a valid card.",
    pointsCost: 0,
    perMemberLimit: 1,
    picture: `<rect width="400" height="400" fill="#FFF2D2"/>
      <rect x="80" y="110" width="56" height="190" rx="8" fill="#B8401C"/>
      <rect x="144" y="80" width="64" height="220" rx="8" fill="#1E6B45"/>
      <rect x="250" y="112" width="56" height="190" rx="8" fill="#FF8560" transform="rotate(-14 278 207)"/>
      <path d="M92 150h32M158 124h36M158 148h36" stroke="#FFF" stroke-width="10"/>
      <rect x="56" y="300" width="288" height="18" rx="9" fill="#6E5046"/>`,
  },
  {
    title: "Sample Samayik book",
    description: "A pocket edition in large print. Collect it from the community office.",
    pointsCost: 60,
    stock: 100,
    picture: `<rect width="400" height="400" fill="#FFEDE3"/>
      <rect x="52" y="126" width="296" height="178" rx="14" fill="#B8401C"/>
      <path d="M200 126q-60-36-132-16v170q72-20 132 14q60-34 132-14V110q-72-20-132 16z" fill="#FFF"/>
      <path d="M200 126v168M96 156h76M96 192h76M96 228h76M228 156h76M228 192h76M228 228h76"
        stroke="#F5D9CB" stroke-width="10" stroke-linecap="round"/>`,
  },
  {
    title: "Sample health check-up",
    description: "Blood pressure, sugar and eyes, at the monthly health camp.",
    pointsCost: 300,
    perMemberLimit: 2,
    codeValidDays: 60,
    picture: `<rect width="400" height="400" fill="#E4F4EA"/>
      <path d="M200 322C40 214 62 92 142 92q38 0 58 40q20-40 58-40c80 0 102 122-58 230z" fill="#FF8560"/>
      <path d="M104 200h52l20-40l34 82l22-42h64" fill="none" stroke="#FFF" stroke-width="14"
        stroke-linecap="round" stroke-linejoin="round"/>`,
  },
];

export async function loadPointsSamples(ctx: Context, admin: Actor): Promise<void> {
  for (const { picture, ...benefit } of SAMPLE_BENEFITS)
    await createBenefit(ctx, admin, { ...benefit, imageUrl: await addSamplePicture(ctx, admin, "benefit", picture) });
}
