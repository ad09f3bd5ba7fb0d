import { getApiUrl } from "./env";

it("removes trailing slashes", () => {
  expect(getApiUrl("https://wifi.example.com/api/", false)).toBe("https://wifi.example.com/api");
});

it("accepts HTTP in a development build", () => {
  expect(getApiUrl("http://192.0.2.1:4000", true)).toBe("http://192.0.2.1:4000");
});

it("rejects HTTP in a release build", () => {
  expect(() => getApiUrl("http://wifi.example.com", false)).toThrow(
    'EXPO_PUBLIC_API_URL must use HTTPS in a release build; received "http://wifi.example.com".',
  );
});

it.each([null, "", "wifi.example.com", "https://", "https://wifi example.com"])(
  "rejects the value %p",
  (url) => {
    expect(() => getApiUrl(url, true)).toThrow("EXPO_PUBLIC_API_URL must be the server's URL");
  },
);
