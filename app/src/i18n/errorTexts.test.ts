import { FIELD_ERROR_CODES } from '@dinbahi/domain/api';
import ts from 'typescript';

import { LANGUAGES } from './languages';
import { translations } from './translations';

/** `ErrorCode` is a union type with no runtime value, so the compiler lists its members. */
function listErrorCodes() {
  const filePath = require.resolve('@dinbahi/domain/api');
  const program = ts.createProgram([filePath], { noLib: true, types: [] });
  const checker = program.getTypeChecker();
  const moduleSymbol = checker.getSymbolAtLocation(program.getSourceFile(filePath));
  const typeSymbol = checker.tryGetMemberInModuleExports('ErrorCode', moduleSymbol);

  return checker.getDeclaredTypeOfSymbol(typeSymbol).types.map(({ value }) => value);
}

const ERROR_CODES = listErrorCodes();

describe.each(LANGUAGES)('in language=%s', (language) => {
  const { errors, common } = translations[language];

  it('every ErrorCode has a text', () => {
    expect(ERROR_CODES.filter((code) => !errors[code])).toEqual([]);
  });

  it('every FieldErrorCode has a text', () => {
    expect(FIELD_ERROR_CODES.filter((code) => !common.fieldErrors[code])).toEqual([]);
  });
});
