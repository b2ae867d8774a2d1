import {
  optionalEmailSchema,
  optionalLineSchema,
  optionalPhoneSchema,
} from '../../../shared/forms';

export const clientFieldSchemas = {
  client_name: optionalLineSchema,
  client_phone: optionalPhoneSchema,
  client_email: optionalEmailSchema,
};
