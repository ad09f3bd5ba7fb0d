import { ProfileInstaller } from "../../modules/profile-installer";
import { createAndroidProfileInstaller } from "./androidProfileInstaller";

jest.mock("../../modules/profile-installer", () => ({
  ProfileInstaller: {
    addSuggestions: jest.fn(),
    getApproval: jest.fn(),
    hasSuggestions: jest.fn(),
    removeSuggestions: jest.fn(),
  },
}));

const SETTINGS = {
  ssids: ["Veranda WiFi"],
  username: "mobile.customer",
  password: "abc12345",
  outerIdentity: "anonymous",
  serverName: "radius.example.com",
  caCertificates: ["PEM"],
};
const installer = createAndroidProfileInstaller();

async function installProfile() {
  const outcomePromise = installer.install({ ...SETTINGS, profileVersion: "1" });
  await jest.advanceTimersByTimeAsync(10_000);
  return outcomePromise;
}

beforeEach(() => {
  jest.useFakeTimers();
  ProfileInstaller.addSuggestions.mockResolvedValue("success");
  ProfileInstaller.getApproval.mockResolvedValue("approved");
  ProfileInstaller.hasSuggestions.mockResolvedValue(true);
});

describe("install", () => {
  it("passes the credentials, the CAs and the server name to the native module", async () => {
    await installProfile();

    expect(ProfileInstaller.addSuggestions).toHaveBeenLastCalledWith(SETTINGS);
  });

  it.each(["approved", "refused"])(
    "waits until the user has %s the suggestions",
    async (approval) => {
      ProfileInstaller.getApproval.mockResolvedValueOnce("pending").mockResolvedValue(approval);

      expect(await installProfile()).toBe(approval);
    },
  );

  it("is pending when the user has not answered after 10 s", async () => {
    ProfileInstaller.getApproval.mockResolvedValue("pending");

    expect(await installProfile()).toBe("pending");
  });

  it("is pending where Android does not report approval", async () => {
    ProfileInstaller.getApproval.mockResolvedValue(null);

    expect(await installProfile()).toBe("pending");
  });

  it.each([
    ["unsupported", "unsupported"],
    ["app_disallowed", "refused"],
    ["not_allowed", "blocked"],
    ["restricted_by_admin", "blocked"],
    ["internal_error", "failed"],
    ["duplicate", "failed"],
    ["exceeds_max_per_app", "failed"],
    ["invalid", "failed"],
    ["unknown_9", "failed"],
  ])("maps the status %s to the outcome %s", async (status, expectedOutcome) => {
    ProfileInstaller.addSuggestions.mockResolvedValue(status);

    expect(await installProfile()).toBe(expectedOutcome);
  });

  it("fails when Android rejects a certificate", async () => {
    ProfileInstaller.addSuggestions.mockRejectedValue(new Error("Not a CA certificate"));

    expect(await installProfile()).toBe("failed");
  });
});

describe("getStatus", () => {
  it("reports installation and approval", async () => {
    expect(await installer.getStatus()).toEqual({ isInstalled: true, approval: "approved" });
  });

  it("reports a failed native call as unknown", async () => {
    ProfileInstaller.hasSuggestions.mockRejectedValue(new Error("SecurityException"));
    ProfileInstaller.getApproval.mockRejectedValue(new Error("SecurityException"));

    expect(await installer.getStatus()).toEqual({ isInstalled: null, approval: null });
  });
});

describe("remove", () => {
  it.each(["success", "not_found", "app_disallowed", "unsupported"])(
    "resolves for the status %s",
    async (status) => {
      ProfileInstaller.removeSuggestions.mockResolvedValue(status);

      await expect(installer.remove()).resolves.toBeUndefined();
    },
  );

  it("rejects when the suggestions may remain", async () => {
    ProfileInstaller.removeSuggestions.mockResolvedValue("internal_error");

    await expect(installer.remove()).rejects.toThrow(
      'removeSuggestions failed with status "internal_error".',
    );
  });
});
