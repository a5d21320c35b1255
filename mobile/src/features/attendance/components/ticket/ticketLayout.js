import { createContext, useContext, useMemo } from 'react';

// The ticket is designed at this size. Every length is multiplied by `unit`, the ratio of the
// rendered width to the design width, so the card is the same picture at any width.
export const TICKET_WIDTH = 360;
export const TICKET_HEIGHT = 540;

export const TicketUnitContext = createContext(1);

export const useTicketUnit = () => useContext(TicketUnitContext);

export const useTicketStyles = (createStyles) => {
  const unit = useTicketUnit();
  return useMemo(() => createStyles(unit), [createStyles, unit]);
};
