import type { ConfigContext, ExpoConfig } from "expo/config";
import { z } from "zod";

import type { Publisher } from "./config/publisher";
import { publisherSchema } from "./config/publisher-schema";

const environmentSchema = z.object({
  EARNBACK_SUPPORT_EMAIL: publisherSchema.shape.supportEmail,
  EARNBACK_PRIVACY_URL: publisherSchema.shape.privacyUrl,
  EARNBACK_TERMS_URL: publisherSchema.shape.termsUrl,
});

function readPublisher(): Publisher {
  const { data, error } = environmentSchema.safeParse(process.env, {
    error: (issue) => (issue.input ? undefined : "Not set"),
  });
  if (error) {
    const problems = error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
    throw new Error(
      ["Set these environment variables (see docs/releasing.md):", ...problems].join("\n"),
    );
  }
  return {
    supportEmail: data.EARNBACK_SUPPORT_EMAIL,
    privacyUrl: data.EARNBACK_PRIVACY_URL,
    termsUrl: data.EARNBACK_TERMS_URL,
  };
}

/** Adds the publisher's details to `config`, which Expo reads from app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { ...config.extra, publisher: readPublisher() } };
}
