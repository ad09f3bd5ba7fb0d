import express from "express";
import supertest from "supertest";
import { expect, it } from "vitest";

import { createJsonTextSender } from "./jsonTextSender.js";

it.each([true, false])(
  "sends the text as JSON with validateResponses=%s",
  async (validateResponses) => {
    const sendJsonText = createJsonTextSender({ validateResponses });
    const app = express().get("/", (_request, response) =>
      sendJsonText(response, '{"name":"Café"}'),
    );

    const { body } = await supertest(app).get("/");

    expect(body).toEqual({ name: "Café" });
  },
);
