const DataPanel = ({ isSampleData }) =>
  isSampleData ? (
    <section>
      <h2>Sample data</h2>
      <p>The clubs are real. The schedule and scores are generated. For real records, run:</p>
      <code>npm run dev -- --fixtures PATH</code>
    </section>
  ) : (
    <section>
      <h2>Imported records</h2>
      <p>Games come from your record files. Tickets made with sample data are kept separately.</p>
    </section>
  );

export default DataPanel;
