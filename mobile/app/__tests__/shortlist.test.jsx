import { buildClass, buildInstitution } from '@baeumgil/core/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { relaunchApp, renderApp } from '../../test/renderApp.jsx';
import {
  deleteBySwipe,
  getControl,
  installDataset,
  openTab,
  pressControl,
  starInstitutions,
  toggleSetting,
} from '../../test/userActions.js';

const SCHOOLS = [
  buildInstitution({ id: 's-1', name: '가람학교', ownership: 'public', homepage: null }),
  buildInstitution({
    id: 's-2',
    name: '누리학교',
    ownership: 'private',
    homepage: null,
    phone: null,
  }),
  buildInstitution({ id: 's-3', name: '다온학교' }),
  buildInstitution({ id: 's-4', name: '라온학교' }),
];

let services;

async function openNoteEditor(name) {
  await pressControl(name);
  await pressControl('My note');
  return screen.getByLabelText(`Note on ${name}`);
}

beforeEach(async () => {
  services = await renderApp({ institutions: SCHOOLS });
  await starInstitutions('Special Schools', ['누리학교', '가람학교']);
  await openTab('Favourites');
  fireEvent.changeText(await openNoteEditor('가람학교'), '1월 상담');
  await openTab('Favourites');
});

describe('a note', () => {
  test('survives a relaunch without a press on Done', async () => {
    await relaunchApp(services, { isOnline: false });

    await openTab('Favourites');

    expect(screen.getByText('Note: 1월 상담')).toBeVisible();
  });

  test('is kept by Undo', async () => {
    await deleteBySwipe('가람학교');

    await pressControl('Undo');

    expect(screen.getByText('Note: 1월 상담')).toBeVisible();
  });

  test.each([
    ['Undo', 'button'],
    ['Favourite', 'checkbox'],
  ])('returns when unstarring is followed by %s', async (controlName, role) => {
    await pressControl('가람학교');
    await pressControl('Saved', 'checkbox');

    await pressControl(controlName, role);

    expect(getControl('My note')).toHaveAccessibleName('My note, 1월 상담');
  });

  test('can be restored after another toast has appeared', async () => {
    await pressControl('가람학교');
    await pressControl('Saved', 'checkbox');
    await pressControl('Copy Phone');

    await pressControl('Undo');

    expect(getControl('My note')).toHaveAccessibleName('My note, 1월 상담');
  });

  test('stays in its editor when the palette changes', async () => {
    fireEvent.changeText(await openNoteEditor('가람학교'), '2월 상담');

    await toggleSetting('Colour-blind mode');
    await openTab('Favourites');

    expect(screen.getByLabelText('Note on 가람학교')).toHaveProp('defaultValue', '2월 상담');
  });

  test('stays readable when the institution is no longer listed', async () => {
    await installDataset(services.apiClient, { version: 'v2', institutions: [buildClass()] });

    await openTab('Favourites');

    expect(screen.getByText('No longer listed Note: 1월 상담')).toBeVisible();
  });

  test('over 2,000 characters shows the limit', async () => {
    fireEvent.changeText(await openNoteEditor('가람학교'), '가'.repeat(2001));

    expect(screen.getByText(/^Not saved: a note holds up to 2,000/)).toBeVisible();
  });

  test('keeps its saved text when an edit over the limit is abandoned', async () => {
    fireEvent.changeText(await openNoteEditor('가람학교'), `${'가'.repeat(2000)}1월 상담`);

    await pressControl('Back');

    expect(getControl('My note')).toHaveAccessibleName('My note, 1월 상담');
  });
});

test('the shared list has every favorite and no note', async () => {
  await pressControl('Share list');

  expect(services.shareService.shareText).toHaveBeenCalledWith(
    '가람학교\nAddress: 서울특별시 종로구 배움로 12\nPhone: 02-555-0101\n\n' +
      '누리학교\nAddress: 서울특별시 종로구 배움로 12',
  );
});

describe('the comparison', () => {
  test('shows a field of two favorites side by side', async () => {
    await pressControl('Compare');

    const cells = screen.getAllByLabelText(/, Ownership, /);
    expect(cells.map((cell) => cell.props['aria-label'])).toEqual([
      '가람학교, Ownership, Public',
      '누리학교, Ownership, Private',
    ]);
  });

  test('asks for a second favorite', async () => {
    await pressControl('Compare');

    await pressControl('누리학교', 'checkbox');

    expect(screen.getByText('Choose at least two')).toBeVisible();
  });

  test('accepts no fourth favorite', async () => {
    await openTab('Find');
    await starInstitutions('Special Schools', ['다온학교', '라온학교']);
    await openTab('Favourites');
    await pressControl('Compare');

    await pressControl('가람학교', 'checkbox');

    expect(getControl('누리학교', 'checkbox')).toBeDisabled();
  });
});
