export const productsErrors = {
  PRODUCT_LIMIT_REACHED: [409, "Your plan's product limit is {{limit}}. Choose a bigger plan to list more."],
  SKU_TAKEN: [409, "Another of your products already has this SKU."],
  IMPORT_INVALID: [422, "Nothing was saved, because some rows need correcting."],
} as const;

export const productsProblems = {
  mrpBelowPrice: "The MRP can't be below the price.",
  skuTaken: "Another of your products already has this SKU.",

  sheetNoHeadings: "No row of headings was found. Put a row with Name and Price above the products.",
  sheetColumnTwice: "Two columns mean the same thing. Rename or remove one of them.",
  sheetOpenQuote: "A quotation mark opens in row {{limit}} and never closes. Remove it, or add the closing one.",
  sheetManyTabs:
    "More than one tab of this workbook lists products. Put them in one tab, or save each as its own file.",

  rowNeedsName: "A product needs a name.",
  rowNeedsPrice: "A product needs a price.",
  rowNotYesOrNo: "Write yes or no.",
  rowCommaUnclear: "This sheet writes paise after a comma, so this price is unclear. Write it without separators.",
  rowExtraCells:
    "This row has more cells than there are headings. A price or a name with a comma needs quotation marks.",
  rowSkuRepeated: "This SKU is repeated: row {{limit}} has it too.",
  rowRepeated: "This product is repeated: row {{limit}} has it too. Give them different units or SKUs.",
  rowMatchesMany: "{{limit}} of your products have this name. Add the unit or the SKU to say which one is meant.",
  rowSkuRewritten:
    "Excel turned this SKU into a rounded number or a date. Format the column as Text and type it again.",
  rowLettersLost: "Letters were lost when the file was saved. Save it as CSV UTF-8 or as an Excel workbook.",
  rowIsTotal: "This looks like a total, not a product.",
  rowPriceUnclear: "It is not clear which number is the price. Check this line.",
} as const;
