import { fileURLToPath } from 'node:url'
import { middleware } from 'express-openapi-validator'

/** Validates parameters and bodies against openapi.yaml, which it compiles once per process. */
export const validateRequest = middleware({
  apiSpec: fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
  validateSecurity: false,
  fileUploader: false,
})
