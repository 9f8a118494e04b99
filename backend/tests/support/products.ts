import { strToU8, zipSync } from "fflate";
import { fileForm, ok } from "./api";
import { addPlan, openPaidStore } from "./stores";

/** A paid store with its owner's product calls. */
export async function openShop(hub, { maxProducts = 1000, ...options } = {}) {
  const { owner, store } = await openPaidStore(hub, { plan: await addPlan(hub, { maxProducts }), ...options });
  const path = `/stores/${store.id}/products`;
  return {
    owner,
    store,
    path,
    add: (fields = {}) => ok(owner.post(path, { name: "Methi Khakhra", priceMinor: 12_000, ...fields })),
    importFile: (content, query = "", fields = {}) => owner.post(`${path}/import${query}`, fileForm(content, fields)),
    /** Every product, oldest first. */
    async products() {
      const items = [];
      let page = { nextCursor: "" };
      while (page.nextCursor !== null) {
        page = await ok(owner.get(`${path}?limit=100&cursor=${page.nextCursor}`));
        items.push(...page.items);
      }
      return items.reverse();
    },
  };
}

export const numberedSheet = (count, rowOf = (number) => `Item ${number},${number},S${number}`) =>
  ["name,price,sku", ...Array.from({ length: count }, (_, index) => rowOf(index + 1))].join("\n");

function cellXml(value, address) {
  if (value === null) return "";
  if (typeof value === "string") return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${address}" t="${typeof value === "boolean" ? "b" : "n"}"><v>${Number(value)}</v></c>`;
}

const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells.map((value, column) => cellXml(value, String.fromCharCode(65 + column) + (index + 1))).join("")}</row>`;

/** An .xlsx file. Each tab is its rows of cells, or the XML of its rows. */
export function workbook(...tabs) {
  const schemas = "http://schemas.openxmlformats.org";
  const each = (xmlOf) => tabs.map((_, index) => xmlOf(index + 1)).join("");
  const files = {
    "xl/workbook.xml": `<workbook xmlns:r="${schemas}/officeDocument/2006/relationships"><sheets>${each((n) => `<sheet name="Tab ${n}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${schemas}/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
  };
  for (const [index, rows] of tabs.entries())
    files[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(rowXml).join("") : rows}</sheetData></worksheet>`;
  return zipSync(Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])));
}
