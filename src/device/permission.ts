import { type PermissionResponse, PermissionStatus } from "expo";

import type { Permission } from "../ports/system";

export function permissionOf({
  granted,
  status,
}: PermissionResponse): Permission {
  if (granted) return "granted";
  return status === PermissionStatus.UNDETERMINED ? "unasked" : "refused";
}
