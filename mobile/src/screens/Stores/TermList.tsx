import type { Term } from "@hub/contract/stores";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { formatDate } from "../../format/dates";
import { describeLimit } from "./plan-words";

/** Which plan applies when. The first term is the one running. */
export function TermList({ terms }: { terms: Term[] }) {
  const { t } = useTranslation();
  return terms.map(({ planName, maxProducts, startsAt, endsAt }, index) => (
    <Column key={endsAt} gap="none">
      <AppText variant="strong">{`${planName} · ${describeLimit(t, maxProducts)}`}</AppText>
      <AppText color="quiet">
        {t(index === 0 ? "stores.checkout.fromNow" : "stores.checkout.fromTo", {
          from: formatDate(startsAt),
          to: formatDate(endsAt),
        })}
      </AppText>
    </Column>
  ));
}
