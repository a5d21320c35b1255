import { createContext, useContext, useMemo } from 'react';
import { getFixtureTeam } from '../../../fixture/seasonTeams';

// The ticket is designed at this size. Every length is multiplied by `unit`, the ratio of the
// rendered width to the design width, so the card is the same picture at any width.
export const TICKET_WIDTH = 360;
export const TICKET_HEIGHT = 540;
export const HEADER_HEIGHT = 38;
export const PICTURE_HEIGHT = 200;
export const STUB_HEIGHT = 174;

export const getTicketColor = ({ fixture, cheeredTeamId }) =>
  getFixtureTeam(fixture, cheeredTeamId).color;

export const TicketUnitContext = createContext(1);

export const useTicketUnit = () => useContext(TicketUnitContext);

export const useTicketStyles = (createStyles) => {
  const unit = useTicketUnit();
  return useMemo(() => createStyles(unit), [createStyles, unit]);
};
