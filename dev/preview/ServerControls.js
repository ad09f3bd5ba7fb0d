import axios from "axios";
import { useEffect, useState } from "react";

import { Output, Section, Select } from "./controlElements";
import { FAULTS } from "./controlOptions";

export function ServerControls({ httpConfig }) {
  const [faults, setFaults] = useState(FAULTS.None);
  const [errorMessage, setErrorMessage] = useState(null);

  // Also runs on mount, which clears the faults of the previous page load.
  useEffect(() => {
    axios.put("/dev/faults", faults, httpConfig).then(
      () => setErrorMessage(null),
      (error) => setErrorMessage(error.message),
    );
  }, [faults, httpConfig]);

  return (
    <Section title="Server">
      <Select label="Fault" options={FAULTS} value={faults} onChange={setFaults} />
      {errorMessage && <Output label="Not applied" value={errorMessage} />}
      <div className="actions">
        <a href={`${httpConfig.baseURL}/dev/inbox`} target="_blank" rel="noreferrer">
          Open the inbox
        </a>
      </div>
    </Section>
  );
}
