import { truncate } from 'node:fs/promises';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readImportFile } from '../../src/features/householdImport/readImportFile.ts';
import { writeTemporaryFile } from './support/temporaryFiles.ts';

const expectedRow = {
  building: '101',
  unit: '1203',
  floor: 12,
  registrationCode: '012345',
};
const header = ['동', '호', '층', '등록코드'];

async function readContent(fileName, content, encoding = 'utf-8') {
  return readImportFile(await writeTemporaryFile(fileName, content), encoding);
}

function readCsv(content, encoding) {
  return readContent('roster.csv', content, encoding);
}

async function readWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'mm-dd',
  }));
  return readContent('roster.xlsx', await writeXlsxFile(sheets).toBuffer());
}

describe('a CSV file', () => {
  it.each([
    ['Korean headers', '동,호,층,등록코드\n101,1203,12,012345'],
    [
      'English headers in another order',
      'CODE,Floor,Unit No.,building\n012345,12,1203,101',
    ],
    [
      'a remark in a header',
      '동,호수,층수,등록 코드 (6자리)\n101,1203,12,012345',
    ],
    [
      'a byte order mark and CRLF',
      '\ufeff동,호,층,코드\r\n101,1203,12,012345\r\n',
    ],
    ['a title', '세대 명부, 2030년\n\n동,호,층,코드\n101,1203,12,012345'],
    ['empty rows', '동,호,층,코드\n\n,,,\n101,1203,12,012345\n\n'],
    [
      'extra columns',
      '번호,동,호,층,코드,비고\n1,101,1203,12,012345,"가,\n나"',
    ],
    ['semicolons', '동;호;층;코드;비고\n101;1203;12;012345;가,나'],
    ['tabs', '동\t호\t비고\t층\t코드\n101\t1203\t\t12\t012345'],
    ['quoted cells', '"동";"호";"층";"코드"\n"101";"1203";"12";"012345"'],
    ['suffixes', '동,호,층,코드\n101동,1203호,12층,012-345'],
    ['full-width digits', '동,호,층,코드\n１０１,１２０３,１２,０１２３４５'],
    ['a dropped leading zero', '동,호,층,코드\n101,1203,12,12345'],
    ['a text formula', '동,호,층,코드\n101,1203,12,="012345"'],
    ['a quoted text formula', '동,호,층,코드\n101,1203,12,"=""012345"""'],
    ['a footnote', '동,호,층,코드\n101,1203,12,012345\n※ 2030년 1월 기준'],
    [
      'a space as the thousands separator',
      '동,호,층,코드\n101,1 203,12,012 345',
    ],
    ['formatted numbers', '동,호,층,코드\n101.0,"1,203",12.00,"12,345"'],
    ['a repeated header', '동,호,층,코드\n101,1203,12,012345\n동,호,층,코드'],
    ['a total row', '동,호,층,코드\n101,1203,12,012345\n합 계,1,12,'],
  ])('is read with %s', async (_description, content) => {
    expect((await readCsv(content)).rows).toEqual([expectedRow]);
  });

  it.each([
    ['12F', 12],
    ['지상 3층', 3],
    ['B1', -1],
    ['b2층', -2],
    ['지하1층', -1],
    ['-1', -1],
  ])('reads floor %s as %i', async (text, expectedFloor) => {
    const { rows } = await readCsv(`동,호,층\n가동,B101호,${text}`);

    expect(rows).toEqual([
      { building: '가', unit: 'B101', floor: expectedFloor },
    ]);
  });

  it('names the row where an unclosed quote starts', async () => {
    await expect(
      readCsv('동,호,층\n101,"1203,12\n101,1204,12\n'),
    ).rejects.toThrow('Row 2 is not valid CSV');
  });
});

describe('a CSV file in EUC-KR', () => {
  // 동,호,층 and 가동,1,1
  const bytes = Buffer.from('b5bf2cc8a32cc3fe0ab0a1b5bf2c312c31', 'hex');

  it('is read when the encoding is given', async () => {
    expect((await readCsv(bytes, 'euc-kr')).rows).toEqual([
      { building: '가', unit: '1', floor: 1 },
    ]);
  });

  it('can contain a syllable that only CP949 has', async () => {
    // A title row: 더샾
    const titleBytes = Buffer.from('b4f598de0a', 'hex');

    const file = await readCsv(Buffer.concat([titleBytes, bytes]), 'euc-kr');

    expect(file.rows).toEqual([{ building: '가', unit: '1', floor: 1 }]);
  });

  it('is otherwise rejected with a message that names --encoding', async () => {
    await expect(readCsv(bytes)).rejects.toThrow('--encoding');
  });
});

describe('an XLSX file', () => {
  it('is read with numeric cells below a title', async () => {
    const file = await readWorkbook({
      명부: [['세대 명부'], [], header, [101, 1203, 12, 12345]],
    });

    expect(file.rows).toEqual([expectedRow]);
  });

  it('is read from every sheet that has a header', async () => {
    const file = await readWorkbook({
      표지: [['세대 명부']],
      '101동': [header, [101, 101, 1]],
      '102동': [header, [102, 101, 1]],
    });

    expect(file).toMatchObject({
      rows: [{ building: '101' }, { building: '102' }],
      ignoredSheetNames: ['표지'],
    });
  });

  it('is rejected if one sheet lacks a required column', async () => {
    await expect(
      readWorkbook({
        '101동': [header, [101, 101, 1]],
        '102동': [['동', '호']],
      }),
    ).rejects.toThrow('Sheet "102동" has no column for floor');
  });

  it('names the sheet and row of a unit that Excel converted to a date', async () => {
    await expect(
      readWorkbook({
        명부: [[], header, [], [101, new Date('2030-01-02'), 1]],
      }),
    ).rejects.toMatchObject({
      rowErrors: [
        'sheet "명부", row 4: unit "2030-01-02": Must not be a date; format the column as text and retype the value',
      ],
    });
  });

  it('is rejected for its row count before its XML is parsed', async () => {
    const archive = zipSync({
      'xl/worksheets/sheet1.xml': Buffer.from('<row></row>'.repeat(200_001)),
    });

    await expect(readContent('roster.xlsx', archive)).rejects.toThrow(
      'File has more than 200000 rows',
    );
  });
});

describe('an invalid row', () => {
  it.each([
    [',1203,12,', 'building "": Must not be empty or merged with another cell'],
    [
      '101,=1+1,12,',
      'unit "=1+1": Must be at most 20 digits, letters or hyphens',
    ],
    [
      '101,1203,1.5,',
      'floor "1.5": Must be a floor such as 12, 12층, B1 or 지하1층',
    ],
    [
      '-,1203,12,',
      'building "-": Must not be a placeholder for a missing value',
    ],
    [
      '101,NaN,12,',
      'unit "NaN": Must not be a placeholder for a missing value',
    ],
    [
      '101,"101,102",1,',
      'unit "101,102": Must be one value; give each household its own row',
    ],
    [
      '101,1201호 1202호,12,',
      'unit "1201호 1202호": Must be one value; give each household its own row',
    ],
    [
      '101,B101 B102,B1,',
      'unit "B101 B102": Must be one value; give each household its own row',
    ],
    [
      '101 102,1203,12,',
      'building "101 102": Must be one value; give each household its own row',
    ],
    [
      '101,1203,1 2,',
      'floor "1 2": Must be one value; give each household its own row',
    ],
    ['101,12,1203,', 'floor "1203": Must be B20 to B1, or 1 to 200'],
    ['101,1203,0,', 'floor "0": Must be B20 to B1, or 1 to 200'],
    [
      '101,1203,12,1234567',
      'registrationCode "1234567": Must have exactly 6 digits',
    ],
    ['101,1203,12,0', 'registrationCode "0": Must have exactly 6 digits'],
    [
      '101,1,203,12,012345',
      'Has more cells than the header; quote a value that contains the delimiter',
    ],
    ['101동,0101호,1,', 'Duplicate of row 2 (building 101, unit 101)'],
  ])(
    '%s is listed with its row number and cause',
    async (line, expectedCause) => {
      await expect(
        readCsv(`동,호,층,코드\n101,101,1,\n\n${line}`),
      ).rejects.toMatchObject({ rowErrors: [`row 4: ${expectedCause}`] });
    },
  );
});

describe('an unusable file', () => {
  it.each([
    ['File has no household rows', 'roster.csv', ''],
    ['File has no household rows', 'roster.csv', '동,호,층\n'],
    ['File has no column for floor', 'roster.csv', '동;호\n101;1203'],
    ['has more than one unit column', 'roster.csv', '동,호,층,호수\n1,1,1,1'],
    ['File has more than 200000 rows', 'roster.csv', '1,1,1\n'.repeat(200_001)],
    ['File is not a readable XLSX workbook', 'roster.xlsx', '동,호,층'],
    ['save it as .xlsx or .csv', 'roster.xls', ''],
  ])('is rejected with "%s"', async (expectedMessage, fileName, content) => {
    await expect(readContent(fileName, content)).rejects.toThrow(
      expectedMessage,
    );
  });

  it.each(['roster.csv', 'roster.xlsx'])(
    '%s is rejected above 20 MB',
    async fileName => {
      const filePath = await writeTemporaryFile(fileName, '');
      await truncate(filePath, 20 * 1024 * 1024 + 1);

      await expect(readImportFile(filePath, 'utf-8')).rejects.toThrow(
        'File is larger than 20 MB',
      );
    },
  );
});
