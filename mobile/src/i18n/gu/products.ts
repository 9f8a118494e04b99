import type * as contract from "@hub/contract/errors/products.errors";
import type * as english from "../en/products";
import type { Translated } from "../languages";

export const products: Translated<typeof english.products> = {};

export const productsErrors: Record<keyof typeof contract.productsErrors, string> = {
  PRODUCT_LIMIT_REACHED: "તમારા પ્લાનમાં ઉત્પાદનોની મર્યાદા {{limit}} છે. વધુ ઉત્પાદનો મૂકવા મોટો પ્લાન પસંદ કરો.",
  SKU_TAKEN: "આ SKU તમારા બીજા ઉત્પાદનનો છે.",
  IMPORT_INVALID: "કેટલીક હરોળ સુધારવાની છે, તેથી કંઈ સચવાયું નથી.",
};

export const productsProblems: Record<keyof typeof contract.productsProblems, string> = {
  mrpBelowPrice: "MRP કિંમતથી ઓછી ન હોઈ શકે.",
  skuTaken: "આ SKU તમારા બીજા ઉત્પાદનનો છે.",
  sheetNoHeadings: "મથાળાંની હરોળ મળી નથી. ઉત્પાદનોની ઉપર નામ અને કિંમત લખેલી હરોળ મૂકો.",
  sheetColumnTwice: "બે કૉલમનો અર્થ એક જ છે. એકનું નામ બદલો અથવા તે કાઢી નાખો.",
  sheetOpenQuote: "હરોળ {{limit}}માં અવતરણ ચિહ્ન ખૂલે છે, પણ બંધ થતું નથી. તે કાઢો અથવા બંધ કરો.",
  sheetManyTabs: "આ ફાઇલના એકથી વધુ ટૅબમાં ઉત્પાદનો છે. તેમને એક ટૅબમાં મૂકો, અથવા દરેકની અલગ ફાઇલ બનાવો.",
  rowNeedsName: "ઉત્પાદનનું નામ જરૂરી છે.",
  rowNeedsPrice: "ઉત્પાદનની કિંમત જરૂરી છે.",
  rowNotYesOrNo: "હા કે ના લખો.",
  rowCommaUnclear: "આ શીટમાં પૈસા અલ્પવિરામ પછી લખ્યા છે, તેથી આ કિંમત સ્પષ્ટ નથી. તેને અલ્પવિરામ વગર લખો.",
  rowExtraCells: "આ હરોળમાં મથાળાં કરતાં વધુ ખાનાં છે. અલ્પવિરામવાળી કિંમત કે નામ અવતરણ ચિહ્નોમાં લખો.",
  rowSkuRepeated: "આ SKU ફરી આવ્યો છે: તે હરોળ {{limit}}માં પણ છે.",
  rowRepeated: "આ ઉત્પાદન ફરી આવ્યું છે: તે હરોળ {{limit}}માં પણ છે. બંનેને અલગ એકમ કે SKU આપો.",
  rowMatchesMany: "તમારાં {{limit}} ઉત્પાદનોનું આ જ નામ છે. કયું છે તે જણાવવા એકમ કે SKU લખો.",
  rowSkuRewritten: "Excelએ આ SKUને સંખ્યા કે તારીખમાં બદલી નાખ્યો છે. કૉલમને Text બનાવીને તે ફરી લખો.",
  rowLettersLost: "ફાઇલ સાચવતાં અક્ષરો ભૂંસાઈ ગયા. તેને CSV UTF-8 અથવા Excel વર્કબુક તરીકે સાચવો.",
  rowIsTotal: "આ ઉત્પાદન નહીં, સરવાળો લાગે છે.",
  rowPriceUnclear: "કઈ સંખ્યા કિંમત છે તે સ્પષ્ટ નથી. આ લીટી તપાસો.",
};
