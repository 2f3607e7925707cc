import { NumberInput, QRCode, SegmentedControl, Text } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import type { DataItem } from '@pindocket/contract';
import { useState } from 'react';
import { useService } from '@/hooks/useService';
import { PrintPage } from './PrintPage';
import classes from './print.module.css';

const PER_SHEET = { a4: 24, letter: 30 };
type PaperSize = keyof typeof PER_SHEET;

const PAPERS = [
  { value: 'a4', label: `A4, ${PER_SHEET.a4} labels` },
  { value: 'letter', label: `Letter, ${PER_SHEET.letter} labels` },
];

// Whole sheets of either paper.
const BATCH_SIZE = 600;

function Label({ item }: { item: DataItem }) {
  const { tagField = '' } = useService();
  return (
    <div className={classes.label}>
      <QRCode
        value={item.id}
        aria-label={`QR code of ${item.id}`}
        size="var(--code-size)"
        margin={3}
        errorCorrectionLevel="Q"
        color="black"
      />
      <div className="written">
        <Text size="sm" fw={600}>
          {item.id}
        </Text>
        <Text size="xs" lh={1.25} lineClamp={3}>
          {item.title}
        </Text>
        <Text size="xs" c="dimmed" lineClamp={1}>
          {item.values[tagField]}
        </Text>
      </div>
    </div>
  );
}

export function LabelsScreen() {
  const [paper, setPaper] = useLocalStorage<PaperSize>({ key: 'label-paper', defaultValue: 'a4' });
  const [skipped, setSkipped] = useState(0);
  const perSheet = PER_SHEET[paper];

  const controls = (
    <>
      <NumberInput
        aria-label="Labels already used on the first sheet"
        prefix="Skip "
        suffix=" used"
        w={148}
        min={0}
        max={perSheet - 1}
        clampBehavior="strict"
        allowDecimal={false}
        allowNegative={false}
        value={skipped}
        onChange={(count) => setSkipped(Number(count))}
      />
      <SegmentedControl
        aria-label="Paper"
        data={PAPERS}
        value={paper}
        onChange={(size) => setPaper(size as PaperSize)}
      />
    </>
  );

  return (
    <PrintPage title="QR labels" batchSize={BATCH_SIZE} controls={controls}>
      {(batch) => {
        const places = [
          ...Array.from({ length: skipped }, (_, index) => <div key={index} />),
          ...batch.map(({ item }) => <Label key={item.id} item={item} />),
        ];
        return Array.from({ length: Math.ceil(places.length / perSheet) }, (_, sheet) => (
          <section
            key={sheet}
            aria-label={`Sheet ${sheet + 1}`}
            className={classes.labels}
            data-paper={paper}
          >
            {places.slice(sheet * perSheet, (sheet + 1) * perSheet)}
          </section>
        ));
      }}
    </PrintPage>
  );
}
