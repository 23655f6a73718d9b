import { APP_LINK_PREFIXES } from "@student-deals/shared/rules/appLinks";
import { Router } from "express";

import type { Settings } from "../config";

/** The files by which iOS and Android check that the phone app may open this server's links. */
export function appLinks({ appId, appleTeamId, androidFingerprints }: Settings): Router {
  const router = Router();
  if (appleTeamId) {
    const components = APP_LINK_PREFIXES.map((prefix) => ({ "/": `${prefix}*` }));
    router.get("/.well-known/apple-app-site-association", (_request, response) => {
      response.json({ applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] } });
    });
  }
  if (androidFingerprints.length > 0) {
    const target = {
      namespace: "android_app",
      package_name: appId,
      sha256_cert_fingerprints: androidFingerprints,
    };
    router.get("/.well-known/assetlinks.json", (_request, response) => {
      response.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
    });
  }
  return router;
}
