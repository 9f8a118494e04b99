import type * as contract from "@hub/contract/errors/operations.errors";
import type * as english from "../en/operations";
import type { Translated } from "../languages";

export const operations: Translated<typeof english.operations> = {
  sections: {
    members: "सदस्य और पॉइंट",
    stores: "दुकानें और भुगतान",
    review: "जाँच के लिए",
    publish: "प्रकाशन",
    community: "समाज",
  },
  setup: {
    title: "अभी यह करना बाकी है",
    plans: "दुकान का प्लान जोड़ें, ताकि सदस्य दुकान खोल सकें",
    benefits: "लाभ जोड़ें, ताकि सदस्य अपने पॉइंट इस्तेमाल कर सकें",
    contact: "लिखें कि सदस्य कार्यालय से कैसे संपर्क करें",
    receipts: "रसीदों पर अभी पता नहीं छपता। सर्वर चलाने वाले से {{setting}} सेट करने को कहें।",
  },
};

export const operationsErrors: Record<keyof typeof contract.operationsErrors, string> = {
  SMS_NOT_OFFERED: "यह समाज SMS से कोड नहीं भेजता। अपना ई-मेल पता इस्तेमाल करें।",
  EMAIL_NOT_OFFERED: "यह समाज ई-मेल से कोड नहीं भेजता। अपना फ़ोन नंबर इस्तेमाल करें।",
  SMS_COUNTRY_NOT_SERVED: "इस देश में SMS से कोड नहीं भेजा जा सकता। ई-मेल इस्तेमाल करें, या समाज के कार्यालय से संपर्क करें।",
  SMS_LIMIT_REACHED: "आज SMS से और कोड नहीं भेजे जा सकते। ई-मेल इस्तेमाल करें, या कल फिर कोशिश करें।",
  CODE_NOT_SENT: "कोड भेजा नहीं जा सका। जो लिखा है उसे जाँचें और फिर कोशिश करें।",
};

export const operationsProblems: Record<keyof typeof contract.operationsProblems, string> = {};
