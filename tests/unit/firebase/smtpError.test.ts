import { redactSmtpError } from '../../../functions/src/smtpError';

it('omits every field that quotes the recipient', () => {
  const response = '550 Unknown recipient reader@example.com';
  const loggableFields = { code: 'EENVELOPE', command: 'RCPT TO', responseCode: 550 };
  const error = Object.assign(new Error(response), loggableFields, {
    response,
    rejected: ['reader@example.com'],
  });

  expect(redactSmtpError(error)).toStrictEqual(loggableFields);
});
