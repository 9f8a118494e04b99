import type * as contract from "@hub/contract/errors/products.errors";
import type * as english from "../en/products";
import type { Translated } from "../languages";

export const products: Translated<typeof english.products> = {};

export const productsErrors: Record<keyof typeof contract.productsErrors, string> = {
  PRODUCT_LIMIT_REACHED: "आपके प्लान में उत्पादों की सीमा {{limit}} है। और उत्पाद दिखाने के लिए बड़ा प्लान चुनें।",
  SKU_TAKEN: "यह SKU आपके किसी और उत्पाद का है।",
  IMPORT_INVALID: "कुछ पंक्तियाँ सुधारनी हैं, इसलिए कुछ नहीं सहेजा गया।",
};

export const productsProblems: Record<keyof typeof contract.productsProblems, string> = {
  mrpBelowPrice: "MRP कीमत से कम नहीं हो सकती।",
  skuTaken: "यह SKU आपके किसी और उत्पाद का है।",
  sheetNoHeadings: "शीर्षकों की पंक्ति नहीं मिली। उत्पादों के ऊपर नाम और कीमत वाली पंक्ति लिखें।",
  sheetColumnTwice: "दो कॉलम का मतलब एक ही है। एक का नाम बदलें या उसे हटाएँ।",
  sheetOpenQuote: "पंक्ति {{limit}} में उद्धरण चिह्न खुलता है, पर बंद नहीं होता। उसे हटाएँ या बंद करें।",
  sheetManyTabs: "इस फ़ाइल के एक से ज़्यादा टैब में उत्पाद हैं। उन्हें एक टैब में रखें, या हर टैब की अलग फ़ाइल बनाएँ।",
  rowNeedsName: "उत्पाद का नाम ज़रूरी है।",
  rowNeedsPrice: "उत्पाद की कीमत ज़रूरी है।",
  rowNotYesOrNo: "हाँ या नहीं लिखें।",
  rowCommaUnclear: "इस शीट में पैसे अल्पविराम के बाद लिखे हैं, इसलिए यह कीमत साफ़ नहीं है। इसे बिना अल्पविराम लिखें।",
  rowExtraCells: "इस पंक्ति में शीर्षकों से ज़्यादा खाने हैं। अल्पविराम वाली कीमत या नाम को उद्धरण चिह्नों में लिखें।",
  rowSkuRepeated: "यह SKU दोबारा आया है: यह पंक्ति {{limit}} में भी है।",
  rowRepeated: "यह उत्पाद दोबारा आया है: यह पंक्ति {{limit}} में भी है। दोनों को अलग इकाई या SKU दें।",
  rowMatchesMany: "आपके {{limit}} उत्पादों का यही नाम है। कौन-सा है, यह बताने के लिए इकाई या SKU लिखें।",
  rowSkuRewritten: "Excel ने इस SKU को संख्या या तारीख में बदल दिया है। कॉलम को Text बनाकर इसे फिर लिखें।",
  rowLettersLost: "फ़ाइल सहेजते समय अक्षर मिट गए। उसे CSV UTF-8 या Excel वर्कबुक के रूप में सहेजें।",
  rowIsTotal: "यह उत्पाद नहीं, कुल जोड़ लगता है।",
  rowPriceUnclear: "साफ़ नहीं है कि कौन-सी संख्या कीमत है। यह पंक्ति जाँचें।",
};
