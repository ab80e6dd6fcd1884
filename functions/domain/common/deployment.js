export const FUNCTIONS_REGION = 'asia-south1';

/** The deployed function that serves every callable, so that they share warm instances. */
export const CALLABLE_FUNCTION_NAME = 'api';
