import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";

interface ReceiptText {
  issuerName: string;
  issuerAddress: string | null;
  title: string;
  issuedAt: Date;
  cancellation: string | null;
  /** A null value leaves its line out. */
  facts: Record<string, string | null>;
  amount: string;
}

const COLORS = { text: "#2F1D16", quiet: "#6E5046", rule: "#F5D9CB", action: "#B8401C", danger: "#B3261E" };
const MARGIN = 56;
const VALUE_X = MARGIN + 130;

const fontFile = createRequire(import.meta.url).resolve;
const FAMILIES = {
  latin: ["noto-sans", "NotoSans"],
  devanagari: ["noto-sans-devanagari", "NotoSansDevanagari"],
  gujarati: ["noto-sans-gujarati", "NotoSansGujarati"],
};
const SCRIPT_RUNS =
  /[\u0900-\u097F][\u0900-\u097F\u200C\u200D]*|[\u0A80-\u0AFF][\u0A80-\u0AFF\u200C\u200D]*|[^\u0900-\u097F\u0A80-\u0AFF]+/g;

function fontFor(run: string, bold: boolean): string {
  const script = /^[\u0900-\u097F]/.test(run) ? "devanagari" : /^[\u0A80-\u0AFF]/.test(run) ? "gujarati" : "latin";
  const [folder, family] = FAMILIES[script];
  const weight = bold ? "700Bold" : "400Regular";
  return fontFile(`@expo-google-fonts/${folder}/${weight}/${family}_${weight}.ttf`);
}

/** pdfkit shapes text with one font at a time, so each script's run gets its own, on a shared baseline. */
function write(
  pdf: PDFKit.PDFDocument,
  text: string,
  { x = MARGIN, size = 12, bold = false, color = COLORS.text } = {},
) {
  const runs = text.replace(/\s+/g, " ").match(SCRIPT_RUNS) ?? [];
  pdf.x = x;
  pdf.fontSize(size).fillColor(color);
  runs.forEach((run, index) =>
    pdf.font(fontFor(run, bold)).text(run, { baseline: -size, lineGap: 3, continued: index < runs.length - 1 }),
  );
}

function rule(pdf: PDFKit.PDFDocument): void {
  const y = pdf.y + 12;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(pdf.page.width - MARGIN, y)
    .stroke(COLORS.rule);
  pdf.y = y + 14;
}

function writeFact(pdf: PDFKit.PDFDocument, label: string, value: string, size = 12): void {
  const { y } = pdf;
  write(pdf, label, { color: COLORS.quiet });
  pdf.y = y - (size - 12);
  write(pdf, value, { x: VALUE_X, size, bold: true });
  pdf.y += 6;
}

export function drawReceipt(receipt: ReceiptText): Promise<Buffer> {
  const info = { Title: receipt.title, Author: receipt.issuerName, CreationDate: receipt.issuedAt };
  const pdf = new PdfDocument({ size: "A4", margin: MARGIN, info, lang: "en-IN" });
  write(pdf, receipt.issuerName, { size: 20, bold: true });
  if (receipt.issuerAddress) write(pdf, receipt.issuerAddress, { color: COLORS.quiet });
  rule(pdf);
  write(pdf, receipt.title, { size: 16, bold: true, color: COLORS.action });
  if (receipt.cancellation) write(pdf, receipt.cancellation, { bold: true, color: COLORS.danger });
  pdf.y += 12;
  for (const [label, value] of Object.entries(receipt.facts)) if (value) writeFact(pdf, label, value);
  rule(pdf);
  writeFact(pdf, "Amount received", receipt.amount, 18);
  rule(pdf);
  write(pdf, "A fee for listing a store in the community's app. Made by computer, so it bears no signature.", {
    size: 10,
    color: COLORS.quiet,
  });
  pdf.end();
  return buffer(pdf);
}
