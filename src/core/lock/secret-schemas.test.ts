import { getValidationMessage } from '../validation';
import { newPasswordSchema, passwordSchema, patternSchema, secretSchema } from './secret-schemas';

describe('passwordSchema', () => {
  test.each([
    ['6 characters', 'a'.repeat(6)],
    ['64 characters', 'a'.repeat(64)],
    ['64 emoji', '🔑'.repeat(64)],
  ])('accepts %s', (_description, password) => {
    expect(getValidationMessage(passwordSchema, password)).toBeNull();
  });

  test.each([
    ['5 characters', 'a'.repeat(5), 'A password needs at least 6 characters.'],
    ['3 emoji', '🔑'.repeat(3), 'A password needs at least 6 characters.'],
    ['65 characters', 'a'.repeat(65), 'A password can have up to 64 characters.'],
  ])('rejects %s', (_description, password, expectedMessage) => {
    expect(getValidationMessage(passwordSchema, password)).toBe(expectedMessage);
  });

  test('keeps leading and trailing spaces', () => {
    expect(passwordSchema.parse('  spaced  ')).toBe('  spaced  ');
  });
});

describe('patternSchema', () => {
  test('accepts four dots', () => {
    expect(getValidationMessage(patternSchema, '0-4-8-5')).toBeNull();
  });

  test('rejects three dots', () => {
    expect(getValidationMessage(patternSchema, '0-4-8')).toBe('Connect at least 4 dots.');
  });

  test.each([
    ['a repeated dot', '0-1-0-3'],
    ['a skipped unused dot', '0-2-5-8'],
    ['a dot outside the grid', '0-4-8-9'],
  ])('rejects %s', (_description, encodedPattern) => {
    expect(patternSchema.safeParse(encodedPattern).success).toBe(false);
  });
});

test('secretSchema applies the rules of the secret kind', () => {
  expect(secretSchema.safeParse({ kind: 'password', value: 'blue heron' }).success).toBe(true);
  expect(secretSchema.safeParse({ kind: 'pattern', value: 'blue heron' }).success).toBe(false);
});

describe('newPasswordSchema', () => {
  test('rejects a different confirmation', () => {
    const values = { password: 'blue heron', confirmation: 'blue heron ' };

    expect(getValidationMessage(newPasswordSchema, values)).toBe('The passwords don’t match.');
  });

  test('accepts a confirmation that differs only in Unicode normalization', () => {
    const values = { password: 'caf\u00E9 noir', confirmation: 'cafe\u0301 noir' };

    expect(getValidationMessage(newPasswordSchema, values)).toBeNull();
  });
});
