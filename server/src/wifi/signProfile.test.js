import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";

import { ContentInfo, SignedData } from "pkijs";
import { describe, expect, it } from "vitest";

import { writeTestCertificates } from "../../test/support/certificates.js";
import { createTemporaryDirectory } from "../../test/support/temporaryDirectory.js";
import { signProfile } from "./signProfile.js";

async function signAndParse(keyType) {
  const paths = await writeTestCertificates(createTemporaryDirectory(), { keyType });
  const signedProfile = await signProfile(Buffer.from("<plist/>"), {
    certificates: [paths.certificatePath, paths.caPath].map(
      (path) => new X509Certificate(readFileSync(path)),
    ),
    privateKey: createPrivateKey(readFileSync(paths.keyPath)),
  });
  return new SignedData({ schema: ContentInfo.fromBER(signedProfile).content });
}

describe("signProfile", () => {
  it.each(["ec", "rsa"])("produces a valid signature with an %s key", async (keyType) => {
    const signedData = await signAndParse(keyType);

    expect(await signedData.verify({ signer: 0 })).toBe(true);
  });

  it("embeds the content as a primitive OCTET STRING", async () => {
    const { eContent } = (await signAndParse("ec")).encapContentInfo;

    expect(eContent.idBlock.isConstructed).toBe(false);
    expect(Buffer.from(eContent.getValue()).toString()).toBe("<plist/>");
  });

  it("includes the certificate chain", async () => {
    expect((await signAndParse("ec")).certificates).toHaveLength(2);
  });
});
