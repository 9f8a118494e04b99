import { cityIn } from "@hub/contract/cities";
import { formatRupees } from "@hub/contract/money";
import { formatPhone } from "@hub/contract/phone";
import escapeHtml from "escape-html";
import { imageUrl, thumbUrl } from "../media/media-urls";
import type { StoreRow } from "../stores/store-access";

const WORDS = {
  en: {
    call: "Call",
    website: "Website",
    outOfStock: "Out of stock",
    more: "More products",
    none: "No products are listed yet.",
    scan: "Scan to see our products and prices",
    print: "To print this poster or save it as a PDF, choose Print or Share in the browser's menu.",
    ask: "Ask seller",
    question: (product: string) => `Jai Jinendra! Is ${product} available?`,
    closed: "This store's page is not open",
    closedWhy: "Its owner may have switched it off. Check the link, or ask whoever sent it.",
  },
  hi: {
    call: "फ़ोन करें",
    website: "वेबसाइट",
    outOfStock: "स्टॉक में नहीं",
    more: "और उत्पाद",
    none: "अभी कोई उत्पाद नहीं है।",
    scan: "हमारे उत्पाद और कीमतें देखने के लिए स्कैन करें",
    print: "यह पोस्टर छापने या PDF बनाने के लिए ब्राउज़र के मेन्यू में प्रिंट या शेयर चुनें।",
    ask: "विक्रेता से पूछें",
    question: (product: string) => `जय जिनेन्द्र! क्या ${product} उपलब्ध है?`,
    closed: "इस दुकान का पेज चालू नहीं है",
    closedWhy: "हो सकता है दुकानदार ने इसे बंद किया हो। लिंक जाँचें, या भेजने वाले से पूछें।",
  },
  gu: {
    call: "ફોન કરો",
    website: "વેબસાઇટ",
    outOfStock: "સ્ટોકમાં નથી",
    more: "વધુ ઉત્પાદનો",
    none: "હજી કોઈ ઉત્પાદન નથી.",
    scan: "અમારાં ઉત્પાદનો અને ભાવ જોવા સ્કૅન કરો",
    print: "આ પોસ્ટર છાપવા કે PDF બનાવવા બ્રાઉઝરના મેનુમાં પ્રિન્ટ કે શેર પસંદ કરો.",
    ask: "વેચનારને પૂછો",
    question: (product: string) => `જય જિનેન્દ્ર! શું ${product} મળી શકશે?`,
    closed: "આ દુકાનનું પેજ ચાલુ નથી",
    closedWhy: "કદાચ દુકાનદારે તે બંધ કર્યું હોય. લિંક તપાસો, અથવા મોકલનારને પૂછો.",
  },
};
export type PageLanguage = keyof typeof WORDS;

const STYLE = `
body{max-width:60rem;margin:auto;padding:16px;background:#FFF7F1;color:#2F1D16;font:1rem/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
h1,h2,p{margin:0}h1{font-size:1.6rem;font-weight:800}h2{font-size:1rem}
header,li{display:grid;gap:12px;align-content:start;padding:16px;background:#fff;border:1px solid #F5D9CB;border-radius:18px}
header div,nav{display:flex;gap:12px;align-items:center}nav{flex-wrap:wrap}header p{white-space:pre-line}
ul{display:grid;grid-template-columns:repeat(auto-fill,minmax(9rem,1fr));gap:12px;padding:0}li{display:flex;flex-direction:column;gap:4px;padding:8px}
img,.blank{display:block;width:100%;aspect-ratio:1;object-fit:cover;border-radius:10px;background:#FFEDE3}header img{width:72px}
a{flex-grow:1;padding:11px 16px;border:1.5px solid #B8401C;border-radius:14px;color:#B8401C;font-weight:700;text-align:center;text-decoration:none}
li a{flex-grow:0;margin-top:auto;padding-inline:4px}a.main{background:#B8401C;color:#fff}b{color:#B8401C}small,s,footer{color:#6E5046;font-size:.875rem}footer{padding:24px;text-align:center}
ul:not(:has(img)) .blank{display:none}
mark{padding:2px 12px;border-radius:14px;background:#FFF2D2;color:#7A5200;font-size:.875rem;font-weight:700}
.poster{gap:20px;padding:32px 16px;border:6px solid #FF8560;text-align:center}.poster h1{font-size:2.6rem;line-height:1.3}
.poster h2{font-size:1.4rem}.poster img{margin:auto}.poster .qr{width:min(100%,11cm);border-radius:0}
@media print{body{background:none}footer{display:none}}`;

class Markup {
  constructor(readonly text: string) {}
}
type Part = string | Markup | Markup[] | false | null;

const render = (part: Part = null): string =>
  typeof part === "string" ? escapeHtml(part) : [part || []].flat().reduce((all, { text }) => all + text, "");

/** Escapes every string put into it, so an owner's text stays text. */
const markup = (fixed: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(fixed.map((text, place) => text + render(parts[place])).join(""));

const documentOf = (language: PageLanguage, head: Markup, body: Markup) =>
  markup`<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">${head}<style>${new Markup(STYLE)}</style></head>
<body>${body}</body></html>`.text;

interface ShownProduct {
  name: string;
  priceMinor: number;
  mrpMinor: number | null;
  unit: string | null;
  inStock: boolean;
  imageIds: string[];
}

const chatWith = ({ phone }: StoreRow) => `https://wa.me/${phone.replace("+", "")}`;

function productMarkup(language: PageLanguage, store: StoreRow, product: ShownProduct) {
  const { name, priceMinor, mrpMinor, unit, inStock, imageIds } = product;
  const words = WORDS[language];
  const picture = thumbUrl(imageIds[0]);
  const question = words.question(`${unit ? `${name}, ${unit}` : name} (${formatRupees(priceMinor)})`);
  return markup`<li>${picture ? markup`<img src="${picture}" alt="" loading="lazy">` : markup`<span class="blank"></span>`}
<h2>${name}</h2>
<p><b>${formatRupees(priceMinor)}</b> ${mrpMinor !== null && mrpMinor > priceMinor && markup`<s>${formatRupees(mrpMinor)}</s>`}
<small>${unit}</small></p>${!inStock && markup`<p><mark>${words.outOfStock}</mark></p>`}
<a href="${chatWith(store)}?text=${encodeURIComponent(question)}">${words.ask}</a></li>`;
}

interface StorePage {
  language: PageLanguage;
  community: string;
  url: string;
  store: StoreRow;
  items: ShownProduct[];
  nextCursor: string | null;
}

export function storePage({ language, community, url, store, items, nextCursor }: StorePage): string {
  const words = WORDS[language];
  const logo = thumbUrl(store.logoId);
  const preview = imageUrl(store.logoId ?? items.flatMap(({ imageIds }) => imageIds)[0]);
  const summary = Array.from(store.description.replace(/\s+/g, " ")).slice(0, 200).join("");

  const head = markup`<title>${store.name}</title><link rel="canonical" href="${url}">
<meta name="description" content="${summary}">
<meta property="og:type" content="website"><meta property="og:site_name" content="${community}">
<meta property="og:title" content="${store.name}"><meta property="og:description" content="${summary}">
<meta property="og:url" content="${url}">${preview && markup`<meta property="og:image" content="${new URL(preview, url).href}">`}
<meta name="twitter:card" content="summary">`;

  const body = markup`<header>
<div>${logo && markup`<img src="${logo}" alt="">`}<hgroup><h1>${store.name}</h1><small>${cityIn(language, store.city)}</small></hgroup></div>
<p>${store.description}</p>
<nav><a class="main" href="${chatWith(store)}">WhatsApp</a>
<a href="tel:${store.phone}">${words.call} ${formatPhone(store.phone)}</a>
${store.website && markup`<a href="${store.website}" rel="nofollow ugc noopener">${words.website}</a>`}</nav></header>
<main><ul>${items.map((product) => productMarkup(language, store, product))}</ul>${items.length === 0 && markup`<p>${words.none}</p>`}
${nextCursor && markup`<nav><a rel="next" href="?cursor=${nextCursor}">${words.more}</a></nav>`}</main>
<footer>${community}</footer>`;
  return documentOf(language, head, body);
}

/** The same for a store that is switched off, inactive or unknown, so that it tells nothing about which. */
export function closedPage({ language, community }: Pick<StorePage, "language" | "community">): string {
  const { closed, closedWhy } = WORDS[language];
  const body = markup`<header><h1>${closed}</h1><p>${closedWhy}</p></header><footer>${community}</footer>`;
  return documentOf(language, markup`<title>${closed}</title>`, body);
}

/** One sheet for the counter, in all three languages, since any customer may read it. */
export function posterPage({
  language,
  community,
  url,
  store,
  qrImage,
}: Omit<StorePage, "items" | "nextCursor"> & { qrImage: string }): string {
  const logo = thumbUrl(store.logoId);
  const invitations = Object.entries(WORDS).map(([code, { scan }]) => markup`<h2 lang="${code}">${scan}</h2>`);
  const body = markup`<header class="poster">${logo && markup`<img src="${logo}" alt="">`}<h1>${store.name}</h1>
<img class="qr" src="${qrImage}" alt="${url}"><hgroup>${invitations}</hgroup>
<b>${formatPhone(store.phone)}</b><small>${community}</small></header><footer>${WORDS[language].print}</footer>`;
  return documentOf(language, markup`<title>${store.name}</title>`, body);
}
