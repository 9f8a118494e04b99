const times = (count: number, shape: (place: number) => string) =>
  Array.from({ length: count }, (_, place) => shape(place)).join("");

const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="#0002" stroke-width="2"/>`;

const ground = (fill: string) => `<rect width="400" height="400" fill="${fill}"/>`;
const plate = (fill: string) => ground(fill) + disc(200, 200, 152, "#E9ECEE") + disc(200, 200, 134, "#FAFBFB");
const turned = (degrees: number, shape: string) => `<g transform="rotate(${degrees} 200 200)">${shape}</g>`;

/** Evenly scattered, as seeds are in a sunflower. */
const scatter = (count: number, radius: number, shape: (x: number) => string) =>
  times(count, (place) => turned(place * 137.5, shape(200 + radius * Math.sqrt(place / count))));

export const khakhra = (fleck: string, cloth: string) =>
  plate(cloth) +
  disc(188, 210, 108, "#D9A254") +
  disc(204, 196, 108, "#EBBE72") +
  scatter(18, 92, (x) => `<circle cx="${x}" cy="206" r="8" fill="#B9772E" opacity=".45"/>`) +
  scatter(60, 96, (x) => `<ellipse cx="${x}" cy="200" rx="5" ry="2" fill="${fleck}"/>`);

export const katli = () =>
  plate("#7B2D3B") +
  times(8, (place) =>
    turned(place * 45, `<path d="M200 194l-23-57 23-57 23 57z" fill="#E8D9B8" stroke="#B9B4AC" stroke-width="3"/>`),
  );

export const laddus = () =>
  plate("#2F6F62") +
  scatter(7, 92, (x) => disc(x, 200, 39, "#F0A92E") + `<ellipse cx="${x}" cy="196" rx="9" ry="4" fill="#6C9A3B"/>`);

export const saree = (cloth: string) =>
  ground("#F3E7DA") +
  `<rect x="70" y="76" width="270" height="260" rx="12" fill="#0002"/><rect x="62" y="66" width="270" height="260" rx="12" fill="${cloth}"/>` +
  times(54, (place) =>
    disc(84 + (place % 9) * 28, 90 + Math.floor(place / 9) * 28, 5, place % 2 ? "#FFF" : "#FFD23F"),
  ) +
  `<rect x="62" y="258" width="270" height="44" fill="#DDAF3F"/>` +
  times(9, (place) => `<path d="M${77 + place * 30} 266l11 14-11 14-11-14z" fill="${cloth}"/>`);

export const beads = (fill: string) =>
  ground("#F6E9D7") +
  times(30, (place) => turned(place * 12, disc(200, 96, 11, fill))) +
  `<path d="M200 310l-20 52h40z" fill="#C2352B"/>`;

export const book = (cover: string) =>
  ground("#E6EEE9") +
  `<rect x="112" y="76" width="190" height="256" rx="8" fill="#FFFDF5" stroke="#0003"/>
  <rect x="100" y="66" width="190" height="256" rx="8" fill="${cover}"/><rect x="100" y="66" width="20" height="256" fill="#0003"/>
  <path d="M140 96h128v196H140zM162 160h84M162 184h84M178 208h52" fill="none" stroke="#F2D38A" stroke-width="5"/>`;
