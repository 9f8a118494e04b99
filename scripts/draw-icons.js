import { join } from "node:path";
import sharp from "sharp";
import { ROOT } from "./steps.js";

const GROUND = "#B8401C";

const draw = (side) => sharp(join(ROOT, "mobile/assets/icon.svg")).resize(side).png({ palette: true });
const onGround = (side) => draw(side).flatten({ background: GROUND });

await onGround(1024).toFile(join(ROOT, "mobile/assets/icon.png"));
await draw(1024).toFile(join(ROOT, "mobile/assets/mark.png"));
for (const side of [192, 512]) await onGround(side).toFile(join(ROOT, `mobile/web/public/icon-${side}.png`));

// Android draws only the opacity of a notification's icon. The petals are redder than the ground.
const petals = await sharp(await onGround(1024).toBuffer())
  .extractChannel("red")
  .toBuffer();
const silhouette = await sharp(await sharp(petals).threshold(220).toBuffer())
  .trim()
  .resize(96, 96, { fit: "contain" })
  .extractChannel(0)
  .toBuffer();
await sharp({ create: { width: 96, height: 96, channels: 3, background: "white" } })
  .joinChannel(silhouette)
  .toFile(join(ROOT, "mobile/assets/notification.png"));
