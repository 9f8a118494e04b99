import { join } from "node:path";
import sharp from "sharp";
import { ROOT } from "./steps.js";

const GROUND = "#B8401C";

const draw = (side) => sharp(join(ROOT, "mobile/assets/icon.svg")).resize(side).png({ palette: true });
const onGround = (side) => draw(side).flatten({ background: GROUND });

await onGround(1024).toFile(join(ROOT, "mobile/assets/icon.png"));
await draw(1024).toFile(join(ROOT, "mobile/assets/mark.png"));
for (const side of [192, 512]) await onGround(side).toFile(join(ROOT, `mobile/web/public/icon-${side}.png`));
