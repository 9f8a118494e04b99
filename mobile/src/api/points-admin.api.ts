import { benefitEndpoints } from "@hub/contract/benefits";
import { cardEndpoints, memberAdminEndpoints, type MemberSearch } from "@hub/contract/member-admin";
import { pointsReportEndpoints } from "@hub/contract/points-reports";
import { call } from "./client";
import { useDownload, usePages, useRead, useWrite } from "./hooks";

const benefitWrite = { refreshes: ["/admin/benefits", "/benefits"] };
const memberWrite = { refreshes: ["/admin/members", "/admin/cards", "/me"] };

export const useAllBenefits = () => usePages(benefitEndpoints.listAll, {});
export const useBenefit = (id: string) => useRead(benefitEndpoints.read, { params: { id } });
export const useCreateBenefit = () => useWrite(benefitEndpoints.create, benefitWrite);
export const useUpdateBenefit = () => useWrite(benefitEndpoints.update, benefitWrite);

export const useMemberSearch = (query: Pick<MemberSearch, "q" | "role">) =>
  usePages(memberAdminEndpoints.search, { query }, { keepPrevious: true });
export const useMemberRecord = (id: string) => useRead(memberAdminEndpoints.read, { params: { id } });
export const useMemberLedger = (id: string) => usePages(memberAdminEndpoints.ledger, { params: { id } });
export const useAdjustPoints = () => useWrite(memberAdminEndpoints.adjustPoints, memberWrite);
export const useSetRole = () => useWrite(memberAdminEndpoints.setRole, memberWrite);

export const useRenewalQueue = () => usePages(cardEndpoints.renewalQueue, {});
export const useSetCardValidity = () => useWrite(cardEndpoints.setValidity, memberWrite);
export const useDeclineRenewal = () => useWrite(cardEndpoints.declineRenewal, memberWrite);
export const useExtendCards = () => useWrite(cardEndpoints.extendMany, memberWrite);
export const countExpiringCards = (before: string) => call(cardEndpoints.countExpiring, { query: { before } });

export const usePointsByMonth = () => useRead(pointsReportEndpoints.byMonth, {});
export const useRedemptionsExport = () => useDownload(pointsReportEndpoints.exportRedemptions);
export const useLastLedgerCheck = () => useRead(pointsReportEndpoints.lastCheck, {});
export const useCheckLedger = () => useWrite(pointsReportEndpoints.check);
export const useAuditLog = () => usePages(pointsReportEndpoints.auditLog, {});
