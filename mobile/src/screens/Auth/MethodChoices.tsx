import type { SignInMethod } from "@hub/contract/auth";
import { useTranslation } from "react-i18next";
import { Choices } from "../../components/Chips";

interface Props {
  methods: SignInMethod[];
  value: SignInMethod;
  onChange: (method: SignInMethod) => void;
}

/** Phone or e-mail. Draws nothing where the community offers only one. */
export function MethodChoices({ methods, ...choice }: Props) {
  const { t } = useTranslation();
  const options = methods.map((value) => ({ value, label: t(`auth.${value}`) }));
  return options.length > 1 && <Choices label={t("auth.method")} options={options} {...choice} />;
}
