import type { z } from 'zod';
import { health200Response, identify200Response, identifyDefaultResponse } from './generated';

export const identifyResponseSchema = identify200Response;
export const errorResponseSchema = identifyDefaultResponse;

export type IdentifyResponse = z.infer<typeof identifyResponseSchema>;
export type HealthResponse = z.infer<typeof health200Response>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['error']['code'];
