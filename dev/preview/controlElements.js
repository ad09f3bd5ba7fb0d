export function Section({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Checkbox({ label, value, onChange }) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

/** `options` maps each option's name to its JSON value. */
export function Select({ label, options, value, onChange }) {
  const names = Object.keys(options);
  const selectedName = names.find(
    (name) => JSON.stringify(options[name]) === JSON.stringify(value),
  );

  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={selectedName ?? ""}
        onChange={(event) => onChange(options[event.target.value])}
      >
        {!selectedName && <option value="">Custom</option>}
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

export function Output({ label, value }) {
  return (
    <label>
      {label}
      <output aria-label={label}>{value ?? "None"}</output>
    </label>
  );
}
