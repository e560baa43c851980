import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';

export interface BodyFormat {
  mediaType: string;
  readBody(request: Request, response: Response): Promise<unknown>;
}

const parseJson = promisify(express.json({ limit: '100kb' }));

export const jsonBodyFormat: BodyFormat = {
  mediaType: 'application/json',
  async readBody(request, response): Promise<unknown> {
    await parseJson(request, response);
    return request.body;
  },
};
