import type { MenuDraft } from '../createMenuDocument';

export const CAFE_MENU: MenuDraft = {
  name: 'Cafe',
  styleId: 'chalk',
  pages: [
    {
      title: 'Coffee Bar',
      items: [
        {
          name: 'Americano',
          description: 'Double shot, long and black',
          sizes: [
            { label: 'Small', priceCents: 300 },
            { label: 'Large', priceCents: 350 },
          ],
        },
        {
          name: 'Flat white',
          description: 'Silky, strong, our favourite',
          sizes: [
            { label: 'Small', priceCents: 350 },
            { label: 'Large', priceCents: 400 },
          ],
        },
        {
          name: 'Latte',
          description: 'Add vanilla or caramel',
          sizes: [
            { label: 'Small', priceCents: 350 },
            { label: 'Large', priceCents: 410 },
          ],
        },
        {
          name: 'Cappuccino',
          description: 'Dusted with dark cocoa',
          sizes: [
            { label: 'Small', priceCents: 350 },
            { label: 'Large', priceCents: 410 },
          ],
        },
        {
          name: 'Batch filter',
          description: 'A new roast every Friday',
          sizes: [
            { label: 'Small', priceCents: 280 },
            { label: 'Large', priceCents: 330 },
          ],
        },
        {
          name: 'Mocha',
          description: 'Made with 70% chocolate',
          sizes: [
            { label: 'Small', priceCents: 390 },
            { label: 'Large', priceCents: 450 },
          ],
        },
        {
          name: 'Sticky chai',
          description: 'Brewed slowly in oat milk',
          sizes: [
            { label: 'Small', priceCents: 380 },
            { label: 'Large', priceCents: 440 },
          ],
          tags: ['vegan'],
        },
        {
          name: 'Hot chocolate',
          description: 'With toasted marshmallow',
          sizes: [
            { label: 'Small', priceCents: 370 },
            { label: 'Large', priceCents: 430 },
          ],
        },
      ],
    },
    {
      title: 'Brunch',
      items: [
        {
          name: 'Avocado toast',
          description: 'Lime, chilli and toasted seeds',
          priceCents: 950,
          tags: ['vegan'],
        },
        {
          name: 'Eggs your way',
          description: 'Two eggs on buttered sourdough',
          priceCents: 750,
          tags: ['vegetarian'],
        },
        { name: 'Bacon roll', description: 'Soft bun, smoky tomato relish', priceCents: 600 },
        {
          name: 'Pancake stack',
          description: 'Blueberries and maple syrup',
          priceCents: 900,
          tags: ['vegetarian'],
        },
        {
          name: 'Granola bowl',
          description: 'Yoghurt, honey, roasted plums',
          priceCents: 650,
          tags: ['vegetarian', 'nuts'],
        },
        {
          name: 'Cheese toastie',
          description: 'Aged cheddar and sweet onion',
          priceCents: 700,
          tags: ['vegetarian'],
        },
      ],
    },
    {
      title: 'From the Counter',
      items: [
        {
          name: 'Butter croissant',
          description: 'Baked here at seven',
          priceCents: 280,
          tags: ['vegetarian'],
        },
        {
          name: 'Banana bread',
          description: 'Toasted, with salted butter',
          priceCents: 350,
          tags: ['vegetarian', 'nuts'],
        },
        { name: 'Carrot cake', description: 'Cream cheese icing', priceCents: 420, tags: ['vegetarian'] },
        {
          name: 'Fudge brownie',
          description: 'Dark and soft in the middle',
          priceCents: 360,
          tags: ['vegetarian', 'glutenFree'],
        },
      ],
    },
  ],
};
