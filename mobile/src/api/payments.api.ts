import { paymentEndpoints, type Payment } from "@hub/contract/payments";
import { treasuryEndpoints, type DeskQuery } from "@hub/contract/treasury";
import { useDownload, usePages, useRead, useWrite } from "./hooks";
import { STORE_PATHS } from "./stores.api";

/** A settled payment changes the store, its products and the owner's points. */
export const PAYMENT_PATHS = [...STORE_PATHS, "/me", "/products", "/payments", "/admin/payments"];
const paymentWrite = { refreshes: PAYMENT_PATHS };

export const usePay = () => useWrite(paymentEndpoints.pay, paymentWrite);
export const usePayment = (id: string) => useRead(paymentEndpoints.read, { params: { id } });
export const usePaymentHistory = (id: string) =>
  usePages(paymentEndpoints.history, { params: { id } }, { saved: true });
export const useSubmitReference = () => useWrite(paymentEndpoints.submitReference, paymentWrite);
export const useUpiQr = () => useDownload(paymentEndpoints.qr);

export function useReceipt({ id, receiptNo }: Payment) {
  const { save, busy } = useDownload(paymentEndpoints.receipt);
  return { busy, save: () => save({ params: { id } }, `receipt-${receiptNo?.replace("/", "-")}.pdf`) };
}

export const useDeskPayments = (query: Pick<DeskQuery, "status" | "storeId">) =>
  usePages(treasuryEndpoints.list, { query });
export const useConfirmPayment = () => useWrite(treasuryEndpoints.confirm, paymentWrite);
export const useRejectPayment = () => useWrite(treasuryEndpoints.reject, paymentWrite);
export const useReversePayment = () => useWrite(treasuryEndpoints.reverse, paymentWrite);
export const useRecordPayment = () => useWrite(treasuryEndpoints.record, paymentWrite);

export const useUnmatchedMoney = () => usePages(treasuryEndpoints.unmatched, {});
export const useNoteUnmatched = () => useWrite(treasuryEndpoints.noteUnmatched, paymentWrite);
export const useResolveUnmatched = () => useWrite(treasuryEndpoints.resolveUnmatched, paymentWrite);

export const useTakings = (year?: number) =>
  useRead(treasuryEndpoints.takings, { query: { year } }, { keepPrevious: true });
export const useTakingsExport = () => useDownload(treasuryEndpoints.export);
