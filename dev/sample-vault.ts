import { blankCategory } from "../src/rules/category";
import { newId } from "../src/rules/id";
import type { OpenVault } from "../src/vault/api";
import { valueOf } from "./expect";
import { sampleRecords } from "./sample-records";
import { saveSeed, type SeedPorts } from "./seed";

/** A family's papers from Lagos and London, with every feature in use. */
export async function fillWithSamples(
  vault: OpenVault,
  ports: SeedPorts,
): Promise<void> {
  const now = ports.clock.now();
  const { categories } = vault.snapshot.get();
  valueOf(
    await vault.saveCategory({
      ...blankCategory(newId(ports.bytes.random), categories, now),
      name: "Internet",
      icon: "wifi",
      fieldTemplate: [
        { label: "Network name", type: "text", required: false },
        { label: "Password", type: "secret", required: false },
      ],
    }),
  );
  for (const seed of sampleRecords(now)) await saveSeed(vault, ports, seed);

  const edited = await saveSeed(vault, ports, {
    title: "Home router",
    category: "Internet",
    fields: { "Network name": "Adeyemi 5G", Password: "jollof-on-sunday" },
  });
  const fields = edited.fields.map((field) =>
    field.isSecret ? { ...field, value: "suya-after-rain-47" } : field,
  );
  valueOf(await vault.saveRecord({ ...edited, fields }));

  const binned = await saveSeed(vault, ports, {
    title: "Old flat meter",
    category: "Electricity",
    fields: { "Meter number": "04172538813" },
  });
  valueOf(await vault.deleteRecord(binned.id));
}
