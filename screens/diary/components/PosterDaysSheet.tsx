import React from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { formatWeekday } from '../../../utils/dateFormats';
import { getLookName } from '../../../utils/diary/dayLooks';
import type { DatedLook } from '../../../utils/diary/posterLooks';

interface PosterDaysSheetProps {
  isVisible: boolean;
  looks: DatedLook[];
  hiddenDates: string[];
  onChange: (hiddenDates: string[]) => void;
  onClose: () => void;
}

export const PosterDaysSheet: React.FC<PosterDaysSheetProps> = ({
  isVisible,
  looks,
  hiddenDates,
  onChange,
  onClose,
}) => (
  <Sheet hasTitleBar label="Days on the poster" isVisible={isVisible} onClose={onClose}>
    <ListGroup>
      {looks.map(({ date, look }) => {
        const isShown = !hiddenDates.includes(date);
        return (
          <ListRow
            key={date}
            title={formatWeekday(date)}
            subtitle={getLookName(look)}
            switchValue={isShown}
            onPress={() =>
              onChange(
                isShown ? [...hiddenDates, date] : hiddenDates.filter((other) => other !== date),
              )
            }
          />
        );
      })}
    </ListGroup>
  </Sheet>
);
