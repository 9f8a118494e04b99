import { z } from "zod";
import { isLoopback } from "./loopback";
import { localFaults, serveFaults, storageFaults, type Faults } from "./settings-rules";
import { settingsSchema, storageSchema, type Mode, type SettingValues } from "./settings-schema";
import { StartupError } from "./startup-error";

export type Settings = SettingValues & { mode: Mode };

type Environment = Record<string, string | undefined>;

/** Tells every fault at once: a setting that cannot be read counts as absent for the rules between settings. */
function readAll<Values>(schema: z.ZodType<Values>, faultsOf: (values: Values) => Faults, env: Environment): Values {
  const given = Object.entries(env).filter(([, value]) => value !== "");
  const issues = schema.safeParse(Object.fromEntries(given), { error: z.locales.en().localeError }).error?.issues;
  const unreadable = new Map(issues?.map(({ path, message }) => [String(path[0]), message]));
  const values = schema.parse(Object.fromEntries(given.filter(([name]) => !unreadable.has(name))));
  const faults = Object.entries({ ...faultsOf(values), ...Object.fromEntries(unreadable) })
    .filter(([, fault]) => fault)
    .map(([name, fault]) => `  ${name}: ${fault}`);
  if (faults.length > 0) throw new StartupError(["These settings need correcting:", ...faults].join("\n"));
  return values;
}

export const readSettings = (mode: Mode, env: Environment): Settings => ({
  ...readAll(settingsSchema(mode), mode === "serve" ? serveFaults : localFaults, env),
  mode,
});

export const readStorageSettings = (env: Environment) => readAll(storageSchema, storageFaults, env);

/** The code that signs anyone in. It exists only where nobody else can reach the server. */
export const fixedCodeOf = ({ mode, HOST }: Settings) => (mode === "local" && isLoopback(HOST) ? "000000" : null);
