import { LANDSCAPES, type Landscape } from './landscapes';

export interface PageContent {
  title: string;
  subtitle: string;
  accentColor: string;
  illustration?: Landscape;
  rows?: [label: string, value: string][];
  sections: [heading: string, body: string][];
  isSigned?: boolean;
}

const LEASE = {
  subtitle: 'Assured shorthold tenancy · Flat 4, Mill Wharf',
  accentColor: '#2554e0',
};

export const LEASE_PAGES: PageContent[] = [
  {
    ...LEASE,
    title: 'Lease agreement',
    rows: [
      ['Term', '12 months'],
      ['Monthly rent', '£1,150.00'],
      ['Deposit', '£1,325.00'],
      ['Rent due', 'First day of each month'],
      ['Furnishing', 'Part furnished'],
    ],
    sections: [
      [
        '1. The property',
        'The Landlord lets the property to the Tenant as a private home, together with the fixtures and furniture in the inventory. The Tenant may use the shared entrance, the stairs, the bicycle store and one marked parking space for as long as the tenancy lasts.',
      ],
      [
        '2. Rent',
        'Rent is paid in advance by standing order. It stays the same for the whole of the fixed term. Any later increase needs two months of written notice, and may be made no more than once in a year.',
      ],
      [
        '3. Deposit',
        'The deposit is held in an approved protection scheme. It is returned within ten days of the end of the tenancy, less any agreed amount for unpaid rent or for damage beyond fair wear and tear.',
      ],
    ],
  },
  {
    ...LEASE,
    title: 'Tenant’s obligations',
    rows: [
      ['Council tax', 'Tenant'],
      ['Gas, electricity and water', 'Tenant'],
      ['Broadband', 'Tenant'],
      ['Service charge', 'Landlord'],
    ],
    sections: [
      [
        '4. Care of the property',
        'The Tenant keeps the interior clean and aired, tests the smoke alarms each month and reports any leak or fault as soon as it is found. Pictures may be hung, provided that the walls are made good before the tenancy ends.',
      ],
      [
        '5. Alterations',
        'The Tenant does not redecorate, change the locks or alter the wiring or plumbing without written consent, which the Landlord does not refuse without good reason.',
      ],
      [
        '6. Neighbours',
        'The Tenant avoids noise that can be heard outside the property between eleven at night and seven in the morning, and keeps the shared hall and stairs clear at all times.',
      ],
      [
        '7. Absence',
        'The Tenant tells the Landlord before leaving the property empty for more than four weeks, and in winter leaves the heating on a low setting.',
      ],
    ],
  },
  {
    ...LEASE,
    title: 'Landlord’s obligations',
    rows: [
      ['No heating or hot water', 'Within 24 hours'],
      ['Leak or electrical fault', 'Within 24 hours'],
      ['Faulty appliance', 'Within 5 working days'],
      ['Other repairs', 'Within 28 days'],
    ],
    sections: [
      [
        '8. Repairs',
        'The Landlord maintains the structure, the roof, the drains and the installations for water, gas, electricity and heating, and attends to a reported fault within the times shown above.',
      ],
      [
        '9. Safety',
        'The Landlord has the boiler checked every year and the wiring every five years, and gives the Tenant a copy of each certificate within four weeks of the visit.',
      ],
      [
        '10. Access',
        'Except in an emergency, the Landlord gives at least one day of notice before a visit, and visits only at a reasonable time of day.',
      ],
      [
        '11. Insurance',
        'The Landlord insures the building and the items in the inventory. The policy does not cover the belongings of the Tenant.',
      ],
    ],
  },
  {
    ...LEASE,
    title: 'Ending the tenancy',
    sections: [
      [
        '12. Notice',
        'After the first six months, either party may end the tenancy with two months of written notice. If neither does, the tenancy continues from month to month on the same terms when the fixed term ends.',
      ],
      [
        '13. Moving out',
        'The Tenant returns every key by noon on the last day, removes all belongings and rubbish, and gives a forwarding address. Both parties may attend the final inspection and the reading of the meters.',
      ],
      [
        '14. Disputes',
        'The parties first try to settle any disagreement between themselves. A dispute about the deposit goes to the free service of the protection scheme, whose decision is final.',
      ],
    ],
    isSigned: true,
  },
];

export const ITINERARY_PAGES: PageContent[] = [
  {
    title: 'Highland itinerary',
    subtitle: 'Day 1 · Glasgow to Fort William',
    accentColor: '#be1867',
    illustration: LANDSCAPES.sunset,
    rows: [
      ['Train from Queen Street', '08:20'],
      ['Arrive at Fort William', '12:10'],
      ['Walk to Steall Falls', '14:00'],
      ['Dinner by the loch', '19:30'],
    ],
    sections: [
      [
        'On the way',
        'Sit on the left for the best view of the lochs. The line crosses Rannoch Moor after about three hours, and there is no signal until Spean Bridge.',
      ],
    ],
  },
  {
    title: 'Highland itinerary',
    subtitle: 'Day 2 · Glenfinnan and Skye',
    accentColor: '#0b7490',
    illustration: LANDSCAPES.valley,
    rows: [
      ['Train over the viaduct', '08:30'],
      ['Ferry from Mallaig', '11:00'],
      ['Bus to Portree', '12:15'],
      ['Check in', '16:00'],
    ],
    sections: [
      [
        'What to bring',
        'Take waterproofs, boots and a paper map. Ferry check-in closes ten minutes before the sailing, so keep this page and the tickets to hand.',
      ],
    ],
  },
];

export const WARRANTY_PAGE: PageContent = {
  title: 'Boiler warranty',
  subtitle: 'Keep this certificate with your service record',
  accentColor: '#147538',
  rows: [
    ['Model', 'Combi 30 kW'],
    ['Serial number', '0000 1234 5678'],
    ['Cover', '10 years, parts and labour'],
  ],
  sections: [
    [
      'What is covered',
      'Any part that fails through a fault in its material or manufacture is repaired or replaced free of charge. Cover stays with the boiler if the property is sold.',
    ],
    [
      'Annual service',
      'A registered engineer must service the boiler every twelve months. Keep each receipt, because the engineer asks to see them before a repair.',
    ],
    [
      'Making a claim',
      'Note the fault code on the display and the water pressure, then call the number on the front panel with the serial number above.',
    ],
  ],
  isSigned: true,
};

export const PACKING_LIST = `Packing list

Clothes
- Waterproof jacket and trousers
- Walking boots, 3 pairs of wool socks
- Fleece and a warm hat

Documents
- Train and ferry tickets
- Railcard
- Printed itinerary

Other
- Map and compass
- Head torch
- Phone charger
`;
