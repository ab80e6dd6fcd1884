import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const formatCell = (value, address) =>
  typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;

/** Returns a worksheet's `<row>` elements for `rows`, which have at most 26 cells each. */
export const formatSheetRows = rows =>
  rows
    .map((values, rowIndex) => {
      const cells = values.map((value, columnIndex) =>
        formatCell(value, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`)
      );
      return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    })
    .join('');

/** Builds the bytes of an XLSX file from each sheet's name and `<row>` elements. */
export const buildWorkbook = rowsXmlBySheetName => {
  const sheets = Object.entries(rowsXmlBySheetName);
  const joinSheets = formatSheet => sheets.map(([name], index) => formatSheet(name, index + 1));
  const sheetElements = joinSheets(
    (name, id) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`
  );
  const relationshipElements = joinSheets(
    (name, id) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`
  );
  const files = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${relationshipElements.join('')}</Relationships>`,
    ],
    ...joinSheets((name, id) => [
      `xl/worksheets/sheet${id}.xml`,
      `<worksheet><sheetData>${rowsXmlBySheetName[name]}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)]))));
};
