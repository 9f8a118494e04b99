import type { Context } from "../context";
import type { Actor } from "../services/actor";
import { createComment } from "../services/feed/comments.service";
import { createPost, setLiked } from "../services/feed/posts.service";
import { addSampleMember, addSamplePicture } from "./sample-members";

const WATER_BOWL = `<rect width="400" height="400" fill="#FFF2D2"/>
  <circle cx="316" cy="104" r="40" fill="#FF8560"/>
  <rect y="290" width="400" height="110" fill="#F5D9CB"/>
  <path d="M80 220h240a120 90 0 0 1-240 0z" fill="#B8401C"/>
  <ellipse cx="200" cy="220" rx="120" ry="24" fill="#8A2F14"/>
  <ellipse cx="200" cy="222" rx="104" ry="17" fill="#BFE0EA"/>
  <path d="M52 168l40 8a26 22 0 1 1-4 24z" fill="#6E5046"/>
  <circle cx="130" cy="164" r="16" fill="#6E5046"/>
  <path d="M144 160l16 8-16 4z" fill="#E8A33D"/>`;

export async function loadFeedSamples(ctx: Context, admin: Actor): Promise<void> {
  const hetal = await addSampleMember(ctx, "hetal.feed@example.org", "Hetal Sample", "Ahmedabad");
  const naveen = await addSampleMember(ctx, "naveen.feed@example.org", "Naveen Sample", "Indore");

  const question = await createPost(ctx, naveen, {
    body: "नमूना पोस्ट: बच्चों की रविवार पाठशाला के लिए कहानियों की कोई अच्छी किताब सुझाएँ।",
    imageUrls: [],
  });
  await createComment(ctx, hetal, question.id, "नमूना टिप्पणी: हमारे पास कुछ किताबें हैं, रविवार को ले आऊँगी।");

  const birds = await createPost(ctx, hetal, {
    body: "નમૂનાની પોસ્ટ: ઉનાળો આવે છે. પંખીઓ માટે અગાસી પર પાણીનું કૂંડું મૂકવાનું ભૂલશો નહીં.",
    imageUrls: [await addSamplePicture(ctx, hetal, "post", WATER_BOWL)],
  });
  await setLiked(ctx, naveen, birds.id, true);

  const welcome = await createPost(ctx, naveen, {
    body: "Jai Jinendra! This is a sample post by a made-up member. Share a thought, a question or some news of your own.",
    imageUrls: [],
  });
  for (const reader of [hetal, admin]) await setLiked(ctx, reader, welcome.id, true);
}
