import type { z } from 'zod';
import { health200Response, identify200Response, identifyDefaultResponse } from './generated';

/** The candidate for a dog of no one breed. When it is first, the rest are what the dog resembles. */
export const MIXED_BREED_NAME = 'Mixed Breed';

export const identifyResponseSchema = identify200Response;
export const errorResponseSchema = identifyDefaultResponse;

export type IdentifyResponse = z.infer<typeof identifyResponseSchema>;
export type HealthResponse = z.infer<typeof health200Response>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['error']['code'];
