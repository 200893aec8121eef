import Check from 'lucide-react-native/icons/check';
import clamp from 'lodash/clamp';
import {useState} from 'react';
import {createPortal} from 'react-dom';
import {Pressable} from 'react-native';

const MARGIN = 8;

/** Puts `menu` under the rectangle `anchor`, or above it when the screen has no room below. */
function positionMenu(menu, anchor) {
  const screen = document.body.getBoundingClientRect();
  const {offsetWidth: width, offsetHeight: height} = menu;
  const hasRoomBelow = anchor.bottom + height + MARGIN <= screen.bottom;
  const top = (hasRoomBelow ? anchor.bottom + MARGIN / 2 : anchor.top - height) - screen.top;
  menu.style.top = `${Math.max(top, MARGIN)}px`;
  menu.style.left = `${clamp(anchor.left - screen.left, MARGIN, screen.width - width - MARGIN)}px`;
}

function MenuItem({action, onSelect}) {
  return (
    <button
      type="button"
      role="menuitem"
      aria-current={action.isChecked}
      className={action.isDestructive ? 'destructive' : undefined}
      disabled={action.isDisabled}
      onClick={() => onSelect(action.id)}>
      {action.title}
      {action.isChecked && <Check size={18} />}
    </button>
  );
}

/** Stands in for the native menu, which opens on a tap on `children`. */
export function Menu({actions, onSelect, children}) {
  const [anchor, setAnchor] = useState(null);

  function closeMenu(event) {
    // React bubbles a portal's events to the component's ancestors.
    event.stopPropagation();
    setAnchor(null);
  }

  return (
    <>
      <Pressable
        tabIndex={-1}
        onPress={event => setAnchor(event.currentTarget.getBoundingClientRect())}>
        {children}
      </Pressable>
      {anchor &&
        createPortal(
          <div className="menu-backdrop" onClick={closeMenu}>
            <div
              role="menu"
              className="menu"
              ref={menu => {
                if (menu) {
                  positionMenu(menu, anchor);
                }
              }}>
              {actions.map(action => (
                <MenuItem key={action.id} action={action} onSelect={onSelect} />
              ))}
            </div>
          </div>,
          document.body,
        )}
    </>
  );
}
