import { LIMITS, pathOf, routes } from '@pindocket/contract';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { importForm, transferAs } from '../support/importing';
import { startTestServer } from '../support/testServer';

let server, admin, transfer;

beforeAll(async () => {
  server = await startTestServer();
  admin = await server.consoleOf('admin');
  transfer = transferAs(admin);
});
afterAll(() => server.stop());

beforeEach(async () => {
  for (const id of ['jobs', 'assets']) {
    for (let items; (items = await admin.list(id, { limit: 200 })).length > 0;) {
      await admin.ok(routes.setDeleted, {
        params: { id },
        body: { ids: items.map((item) => item.id), deleted: true },
      });
    }
  }
});

const csv = (...lines: string[]) => lines.join('\n');
const stored = async (id = 'assets') => (await admin.list(id, { limit: 200 })).reverse();
const storedValues = async (id?: string) => (await stored(id)).map(({ values }) => values);
const reasons = ({ refusals }) => refusals.map(({ line, reason }) => `${line}: ${reason}`);
const numbered = (count: number) =>
  csv('Name', Array.from({ length: count }, (_, index) => `Unit ${index}`).join('\n'));

describe('a file as people save it', () => {
  const WANTED = [
    { name: 'Échangeur de la Liberté', tag: '004210', installed: '2026-04-03', cost: 10.95 },
    { name: 'Pompe, côté général', tag: '4210', installed: '2026-04-28', cost: 1250.5 },
    { name: 'Chaudière' },
  ];
  const CLEAN = csv(
    'name,tag,installed,cost',
    'Échangeur de la Liberté,004210,2026-04-03,10.95',
    '"Pompe, côté général",4210,2026-04-28T23:30:00,1250.5',
    'Chaudière,,,',
  );
  const CONTINENTAL = [
    'sep=;',
    'Inventaire, avril;;;',
    '',
    ' NAME ;Tag;INSTALLED;Cost;',
    'Échangeur de la Liberté;="004210";03/04/2026;10,95;',
    ';;;',
    'Pompe, côté général;4210 ;28/04/2026;1.250,50 €;',
    'Chaudière;n/a;N/A;-;',
    '',
  ].join('\r\n');

  it.each([
    ['clean', CLEAN],
    ['with a byte order mark', `\ufeff${CLEAN}`],
    ['in Latin-1', Buffer.from(CLEAN, 'latin1')],
    ['with a title, semicolons and decimal commas', CONTINENTAL],
    ['as UTF-16 with tabs', Buffer.from(`\ufeff${CONTINENTAL.replaceAll(';', '\t')}`, 'utf16le')],
    ['with dBase column names', CLEAN.replace('name,tag', '"NAME,C,50","TAG,C,20"')],
  ])('gives the same items %s', async (_, content) => {
    expect(reasons(await transfer.import('assets', content))).toEqual([]);
    expect(await storedValues()).toEqual(WANTED);
  });

  it('gives them from the sheet of a workbook that holds the register', async () => {
    const rows = WANTED.map(({ name, tag, installed, cost }) => [
      name,
      tag,
      installed && new Date(installed),
      cost,
    ]);
    const workbook = await writeExcelFile([
      { sheet: 'Cover', data: [['Site survey']] },
      {
        sheet: 'Register',
        dateFormat: 'dd/mm/yyyy',
        data: [['Plant A'], [], ['Name', 'Tag', 'Installed', 'Cost'], ...rows],
      },
    ]).toBuffer();
    expect(await transfer.import('assets', workbook)).toMatchObject({
      sheet: 'Register',
      headerLine: 3,
    });
    expect(await storedValues()).toEqual(WANTED);
    expect((await transfer.preview('assets', workbook, { sheet: 'Cover' })).obstacle).toMatch(
      'No column matches',
    );
  });

  it("keeps the zeros that a cell's format adds to a text, and a number's every digit", async () => {
    const as = (value: number, format: string) => ({ type: Number, value, format });
    const workbook = await writeExcelFile([
      {
        sheet: 'Pumps & fans',
        data: [
          [],
          [null, 'Name', 'Tag', 'Cost', 'Latitude', 'Longitude'],
          [
            null,
            as(1.1, '0.00'),
            as(4210, '000000'),
            as(1250, '#,##0'),
            as(51.5074, '0.00'),
            as(-3, '0.00'),
          ],
          [null, as(2.125, '0.00'), as(42, '"AS-"0000'), as(10.956, '0.00')],
        ],
      },
    ]).toBuffer();
    await transfer.import('assets', workbook);
    expect(await stored()).toMatchObject([
      { values: { name: '1.10', tag: '004210', cost: 1250 }, location: { lat: 51.5074, lng: -3 } },
      { values: { name: '2.125', tag: 'AS-0042', cost: 10.956 } },
    ]);
  });

  it('refuses a row whose formula has no result, unless its column is skipped', async () => {
    const rows = [
      ['Name', 'Colour', 'Cost'],
      ['Fan', 901, 5],
      ['Pump', 'red', 902],
      ['Tank', 'red', 903],
      [901],
    ];
    const parts = unzipSync(await writeExcelFile(rows).toBuffer());
    const sheet = strFromU8(parts['xl/worksheets/sheet1.xml'])
      .replace(/(<c r="\w+")[^>]*><v>901</g, '$1 t="e"><v>#REF!<')
      .replace(/(<c r="\w+")[^>]*><v>902</, '$1 t="e"><f>NA()</f><v>#N/A<')
      .replace('<v>903</v>', '<f>C2*2</f><v></v>');
    const workbook = zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet) });
    const why = 'Its formula has no result. Mend it in the spreadsheet';
    expect(reasons(await transfer.import('assets', workbook))).toEqual([
      `3: Cost "#N/A": ${why}`,
      `4: Cost "=C2*2": ${why}`,
      `5: Name "#REF!": ${why}`,
    ]);
    expect(reasons(await transfer.import('assets', csv('Name', '#DIV/0!', "'#REF!")))).toEqual([
      `2: Name "#DIV/0!": ${why}`,
    ]);
    expect(await storedValues()).toEqual([{ name: 'Fan', cost: 5 }, { name: '#REF!' }]);
  });

  it('reads a lone accent far down a file', async () => {
    const { refusals } = await transfer.preview(
      'assets',
      `Name,Cost${'\nThe main pump,1'.repeat(2000)}\nFan,Café`,
    );
    expect(reasons({ refusals })).toEqual(['2002: Cost "Café": Must be a number']);
  });

  it('takes the encoding that it is told', async () => {
    await transfer.import('assets', Buffer.from('Name\nArea 12 m²', 'latin1'), {
      encoding: 'windows-1252',
    });
    expect(await storedValues()).toEqual([{ name: 'Area 12 m²' }]);
  });

  it('keeps a semicolon in a file of one column', async () => {
    await transfer.import('assets', csv('Name', 'Pump; spare', 'Fan'));
    expect(await storedValues()).toEqual([{ name: 'Pump; spare' }, { name: 'Fan' }]);
  });

  it('keeps each tag findable by a scan, zeros and all', async () => {
    await transfer.import('assets', csv('Name,Tag', 'Long,004210', 'Short,4210', 'Pump,PMP-7 '));
    const phone = await server.phoneOf('tech7');
    for (const [text, title] of [
      ['004210', 'Long'],
      ['4210', 'Short'],
      ['PMP-7\r\n', 'Pump'],
    ]) {
      expect(JSON.stringify(await phone.ok(routes.resolveScan, { body: { text } }))).toContain(
        `"${title}"`,
      );
    }
    expect(await transfer.export('assets')).toContain(`"'004210"`);
  });
});

describe('doubt', () => {
  it('takes one date order for a column, and refuses a day that does not exist', async () => {
    const report = await transfer.import(
      'assets',
      csv('Name,Installed', 'A,03/04/2026', '"B\nb",28/04/2026', 'C,n/a', 'D,31/02/2026'),
    );
    expect((await storedValues()).map(({ installed }) => installed)).toEqual([
      '2026-04-03',
      '2026-04-28',
      undefined,
    ]);
    expect(reasons(report)).toEqual(['6: Installed "31/02/2026": Must be a real day']);
  });

  it('asks where a column reads two ways, and writes nothing until it is told', async () => {
    const file = csv('Name;Installed;Cost', 'A;03/04/2026;1,250');
    const { questions } = await transfer.preview('assets', file);
    expect(questions.map(({ choices }) => choices.map(({ label }) => label))).toEqual([
      ['Day first: 2026-04-03', 'Month first: 2026-03-04'],
      ['Decimal point: 1250', 'Decimal comma: 1.25'],
    ]);
    await expect(transfer.import('assets', file, { dates: 'mdy' })).rejects.toThrow(
      '400 In Cost, "1,250" on line 2',
    );
    await transfer.import('assets', file, { dates: 'mdy', decimal: 'comma' });
    expect(await storedValues()).toEqual([{ name: 'A', installed: '2026-03-04', cost: 1.25 }]);
  });

  it('asks where a column contradicts itself', async () => {
    const file = csv('Name,Installed', 'A,28/04/2026', 'B,04/29/2026');
    await expect(transfer.import('assets', file)).rejects.toThrow(
      'on line 2 and "04/29/2026" on line 3',
    );
    expect((await transfer.import('assets', file, { dates: 'dmy' })).counts).toMatchObject({
      created: 1,
      refused: 1,
    });
  });
});

describe('identity', () => {
  const FILE = csv(
    'Ref,Label,Cost,Colour',
    'a-1,Pump,5,red',
    ',Fan,6,red',
    ',Lift,7,red',
    'A-1,Twin,8,red',
    'a-2,Tank,9,red',
  );
  const map = { Ref: 'tag', Label: 'Name' };

  it('changes nothing the second time, and never merges blank or repeated keys', async () => {
    const preview = await transfer.preview('assets', FILE, { map, key: 'Ref' });
    expect(await stored()).toEqual([]);
    const { progress, ...first } = await transfer.import('assets', FILE, { map, key: 'tag' });
    expect(first).toEqual(preview);
    expect(first.columns.map(({ target }) => target)).toEqual(['tag', 'name', 'cost', null]);
    expect(reasons(first)).toEqual([
      '3: Ref is blank, and it is the key',
      '4: Ref is blank, and it is the key',
      '5: Ref "A-1" is also on line 2',
    ]);
    const before = await stored();
    const second = await transfer.import('assets', FILE, { map, key: 'tag' });
    expect(second.counts).toEqual({ created: 0, changed: 0, unchanged: 2, refused: 3 });
    expect(await stored()).toEqual(before);
  });

  it('updates only what the file holds, and clears only when asked', async () => {
    const { id } = await admin.create('assets', { name: 'Pump', tag: 'P1', cost: 5, secure: true });
    const file = csv('Name,Tag,Cost', 'Pump,,7');
    await transfer.import('assets', file, { key: 'name' });
    expect(await stored()).toMatchObject([
      { version: 2, values: { tag: 'P1', cost: 7, secure: true } },
    ]);
    const { entries } = await admin.ok(routes.getHistory, { params: { id } });
    expect(entries[0]).toMatchObject({
      kind: 'imported',
      label: 'register.csv',
      userId: 'admin',
      changes: [{ field: 'cost', from: 5, to: 7 }],
    });
    await transfer.import('assets', file, { key: 'name', clearBlanks: true });
    expect(await storedValues()).toEqual([{ name: 'Pump', cost: 7, secure: true }]);
  });

  it('refuses a tag in use and a key that two items share', async () => {
    const { id } = await admin.create('assets', { name: 'Pump', tag: 'P1' });
    await admin.create('assets', { name: 'Pump' });
    const report = await transfer.import(
      'assets',
      csv('Name,Tag', 'Fan,p1', 'Pump,P2', 'A,P3', 'B,P3'),
      { key: 'name' },
    );
    expect(reasons(report)).toEqual([
      expect.stringContaining(`belongs to ${id}`),
      expect.stringContaining('both have this Name'),
      '5: The tag "P3" is also on line 4',
    ]);
  });

  it('resolves lookups by ID, tag or title', async () => {
    await transfer.import('assets', csv('ID,Name,Tag', '1,Échangeur,E1', '2,Fan,', '3,Fan,'));
    const [{ id }] = await stored();
    const file = csv(
      'Summary,Asset,Assignee,Trade',
      `A,${id},tech7,electrique`,
      'B,e1,Emile Roux,',
      'C,echangeur,mate@plant-a.example,',
      'D,Fan,,',
      'E,Lift,nobody,',
    );
    expect(reasons(await transfer.import('jobs', file))).toEqual([
      expect.stringMatching(/^5: .*Could be AS-/),
      expect.stringMatching(/^6: Asset "Lift".*Assignee "nobody"/),
    ]);
    expect(await storedValues('jobs')).toMatchObject([
      { asset: id, assignee: 'tech7', trade: 'Électrique', costCentre: 'Estates' },
      { asset: id, assignee: 'mate' },
      { asset: id, assignee: 'mate' },
    ]);
  });

  it('takes statuses and positions, and leaves a closed item alone', async () => {
    const report = await transfer.import(
      'jobs',
      csv('Summary;Status;Lat;Lon', 'A;done;50,366;-4,134', 'B;;95;0', 'C;;1;'),
    );
    expect(await stored('jobs')).toMatchObject([
      { status: 'Done', location: { lat: 50.366, lng: -4.134 } },
    ]);
    expect(report.counts.refused).toBe(2);
    const again = await transfer.import('jobs', csv('Summary,Priority', 'A,3'), { key: 'summary' });
    expect(reasons(again)).toEqual([expect.stringContaining('is closed')]);
  });
});

describe('an export', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 12 }),
    fc.constantFrom('=1+1', '007', 'n/a', "'=x", 'a\r\nb', 'a;"b",c', '3.6E+11', '="1"'),
  );
  const job = fc.record(
    {
      summary: text.map((written) => written.trim() || 'Blank'),
      notes: text,
      priority: fc.oneof(fc.double({ noNaN: true, noDefaultInfinity: true }), fc.constant(1.234)),
      urgent: fc.boolean(),
      due: fc.constant('2027-03-01'),
      assignee: fc.constant('tech7'),
    },
    { requiredKeys: ['summary'] },
  );

  it('imports back unchanged, and as equal new items without its IDs', async () => {
    for (const values of fc.sample(job, { seed: 7, numRuns: 60 }))
      await admin.create('jobs', values);
    const before = await storedValues('jobs');
    const file = await transfer.export('jobs');
    expect(file).not.toMatch(/(^|,)"[=@]/m);
    const back = await transfer.import('jobs', file, { clearBlanks: true });
    expect(back.counts).toEqual({ created: 0, changed: 0, unchanged: 60, refused: 0 });

    expect(reasons(await transfer.import('jobs', file, { map: { ID: null } }))).toEqual([]);
    const withPlainLineEnds = JSON.parse(JSON.stringify(before).replaceAll('\\r\\n', '\\n'));
    expect((await storedValues('jobs')).slice(60).reverse()).toEqual(withPlainLineEnds);
  });

  it('holds only what matches and what the user may read', async () => {
    await transfer.import('assets', csv('Name,Secure', 'Safe pump,yes', 'Open pump,no', 'Fan,no'));
    const file = await transferAs(await server.consoleOf('dispatcher')).export('assets', {
      search: 'pump',
    });
    expect(file.trim().split('\r\n')).toEqual([
      expect.stringContaining('"Name"'),
      expect.stringContaining('Open pump'),
    ]);
  });
});

describe('the whole file', () => {
  it('reports progress, pages without a repeat, and is written once for one key', async () => {
    const { progress } = await transfer.import('assets', numbered(1100), {}, 'once');
    expect(progress.map(({ done }) => done)).toEqual([0, 499, 999, 1100]);
    await transfer.import('assets', numbered(1100), {}, 'once');
    const lines = (await transfer.export('assets')).trim().split('\r\n').slice(1);
    expect([lines.length, new Set(lines).size]).toEqual([1100, 1100]);
  });

  it('leaves no row when it is cut off', async () => {
    const response = await fetch(server.origin + pathOf(routes.importItems, { id: 'assets' }), {
      method: 'POST',
      headers: admin.headers,
      body: importForm(numbered(50_000)),
    });
    for await (const piece of response.body)
      if (/"done":[1-9]/.test(Buffer.from(piece).toString())) break;
    // A change of configuration waits for any import to end.
    await server.configure({});
    expect(await stored()).toEqual([]);
  });

  it.each([
    ['', {}, '400 The file is empty'],
    ['Name\n"Pump\nFan', {}, 'Line 2 opens a quote'],
    ['Tag\nP1', {}, 'No column fills Name'],
    ['Name\nPump', { map: { Nom: 'name' } }, 'no column "Nom"'],
    ['Name\nPump', { map: { Name: 'nom' } }, 'no field "nom"'],
    ['Name\nPump', { key: 'tag' }, 'The key "tag"'],
    ['%PDF-1.7\n', {}, 'Save this file as CSV or XLSX'],
  ])('is refused with the cause: %j', async (content, options, message) => {
    await expect(transfer.import('assets', content, options)).rejects.toThrow(message);
  });

  it('is refused past a limit, by name', async () => {
    await expect(
      transfer.import('assets', `Name${'\nx'.repeat(LIMITS.importRows + 1)}`),
    ).rejects.toThrow('413 An import may hold at most 200,000 rows');
    await expect(transfer.import('assets', Buffer.alloc(LIMITS.importBytes + 1))).rejects.toThrow(
      'at most 50 MB',
    );
  });

  it('never fails the server, whatever it holds', async () => {
    const cell = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 5 }),
      fc.constantFrom(
        '"',
        '\0',
        '1e999',
        '31/02/26',
        '01-02-03',
        '40-02-03',
        '1,2',
        'JOB-0',
        '__proto__',
        '99999',
      ),
    );
    const lines = fc.array(fc.array(cell, { maxLength: 8 }).map(String), { maxLength: 6 });
    const content = fc.oneof(
      lines.map((rows) => csv('Summary,Priority,Due,Asset,Assignee,Status,ID', ...rows)),
      lines.map((rows) => csv(...rows)),
      fc.uint8Array({ maxLength: 200 }),
      fc
        .uint8Array({ maxLength: 200 })
        .map((bytes) => Buffer.concat([Buffer.from('PK\x03\x04'), bytes])),
    );
    await fc.assert(
      fc.asyncProperty(content, async (file) => {
        const { status, body } = await admin.send(routes.importItems, {
          params: { id: 'jobs' },
          body: importForm(file),
        });
        expect(status).toBeLessThan(500);
        if (status === 200) expect(String(body)).toContain('{"report"');
      }),
      { seed: 11, numRuns: 60 },
    );
  });
});
