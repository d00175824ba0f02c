import type { CSSProperties, ReactElement, ReactNode } from 'react';

function showPopover(element: HTMLDivElement | null): void {
  element?.showPopover();
}

/** Renders in the browser's top layer, above whatever the app draws. */
export function Popover({ children }: { children: ReactNode }): ReactElement {
  return (
    <div ref={showPopover} popover="manual" style={popoverStyle}>
      {children}
    </div>
  );
}

const popoverStyle: CSSProperties = {
  display: 'grid',
  gap: 8,
  width: 220,
  maxHeight: '50%',
  padding: 16,
  border: 'none',
  borderRadius: 12,
  boxShadow: '0 4px 24px #0006',
  font: '14px system-ui',
  pointerEvents: 'auto',
};
