import React from 'react';
import { Chip } from '../../../components/Chip';
import { SEASON_DETAILS } from '../../../constants/seasons';
import { seasonSchema, type Season } from '../../../types/records';

interface SeasonChipsProps {
  selectedSeasons: Season[];
  onToggle: (season: Season) => void;
}

export const SeasonChips: React.FC<SeasonChipsProps> = ({ selectedSeasons, onToggle }) =>
  seasonSchema.options.map((season) => (
    <Chip
      key={season}
      role="checkbox"
      {...SEASON_DETAILS[season]}
      isSelected={selectedSeasons.includes(season)}
      onPress={() => onToggle(season)}
    />
  ));
