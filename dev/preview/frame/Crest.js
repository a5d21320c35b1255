const Crest = ({ crest }) => (
  <span className="crest" style={{ background: crest.color }}>
    {crest.initials}
  </span>
);

export default Crest;
