<!doctype html>
<meta charset="utf-8" />
<title>Fictional sample pages</title>
<style>
  @font-face {
    font-family: Heading;
    src: url(../../../assets/fonts/Bitter-SemiBold.ttf);
  }
  @font-face {
    font-family: Body;
    src: url(../../../assets/fonts/Hind-Regular.ttf);
  }
  body {
    margin: 0;
    font: 22px/1.5 Body;
    color: #222;
  }
  section {
    display: none;
    position: relative;
    box-sizing: border-box;
    width: 794px;
    height: 1100px;
    padding: 56px;
    background: #fdfcf8;
  }
  section:target {
    display: block;
  }
  header {
    padding-bottom: 16px;
    margin-bottom: 24px;
    border-bottom: 3px double;
    color: #1f4e79;
  }
  h1,
  h2 {
    margin: 0;
    font-family: Heading;
    font-weight: normal;
  }
  h2 {
    margin: 28px 0 8px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 12px 8px;
    border-bottom: 1px solid #ccc;
    text-align: left;
  }
  footer {
    position: absolute;
    right: 56px;
    bottom: 48px;
    left: 56px;
    text-align: right;
  }
  footer::after {
    display: block;
    content: 'Fictional sample. Not a medical document.';
    border-top: 1px solid #ccc;
    font-size: 16px;
    text-align: center;
  }
  .ink {
    font-size: 29px;
    font-style: italic;
    color: #1b2f8a;
    rotate: -1deg;
  }
  .ink li {
    margin-bottom: 24px;
  }
</style>
<section id="prescription">
  <header>
    <h1>Dr P. K. Basu</h1>
    MBBS, MD (Medicine) · Reg. no. SAMPLE-10482<br />Lakeview Sample Clinic, Kolkata 700029
  </header>
  <p>
    Name: <span class="ink">Rina Das</span> &emsp; Sex: <span class="ink">F</span> &emsp; BP:
    <span class="ink">148/92</span>
  </p>
  <h1>Rx</h1>
  <ol class="ink">
    <li>Tab Telvora 40<br />1 – 0 – 0, after food × 30 days</li>
    <li>Tab Glucorin 500<br />1 – 0 – 1, after food × 30 days</li>
    <li>Tab Parasure 650<br />if there is fever or pain</li>
  </ol>
  <p class="ink">Less salt. Walk 30 min daily.<br />Review in 4 weeks with a lipid profile.</p>
  <footer><p class="ink">P. K. Basu</p></footer>
</section>
<section id="report">
  <header>
    <h1>Hooghly Sample Diagnostics</h1>
    Department of Biochemistry
  </header>
  <p>Patient: Rina Das · Female<br />Referred by: Dr P. K. Basu · Sample: serum, fasting</p>
  <h2>Sugar and lipid profile</h2>
  <table>
    <tr>
      <th>Test</th>
      <th>Result</th>
      <th>Reference</th>
    </tr>
    <tr>
      <td>Fasting glucose</td>
      <td><b>132 mg/dL</b></td>
      <td>70–100</td>
    </tr>
    <tr>
      <td>HbA1c</td>
      <td><b>7.1%</b></td>
      <td>4.0–5.6</td>
    </tr>
    <tr>
      <td>Total cholesterol</td>
      <td>194 mg/dL</td>
      <td>under 200</td>
    </tr>
    <tr>
      <td>LDL cholesterol</td>
      <td><b>118 mg/dL</b></td>
      <td>under 100</td>
    </tr>
    <tr>
      <td>HDL cholesterol</td>
      <td>52 mg/dL</td>
      <td>over 50</td>
    </tr>
    <tr>
      <td>Triglycerides</td>
      <td>120 mg/dL</td>
      <td>under 150</td>
    </tr>
    <tr>
      <td>Creatinine</td>
      <td>0.9 mg/dL</td>
      <td>0.6–1.1</td>
    </tr>
  </table>
  <footer>
    <p><span class="ink">M. Dutta</span><br />Consultant pathologist</p>
  </footer>
</section>
<section id="certificate">
  <header>
    <h1>Sample Medical Council</h1>
    Certificate of registration
  </header>
  <p>
    The holder of this certificate is entered in the register of medical practitioners, with the
    qualifications below.
  </p>
  <table>
    <tr>
      <th>Qualification</th>
      <th>Institution</th>
      <th>Year</th>
    </tr>
    <tr>
      <td>MBBS</td>
      <td>Sample Medical College</td>
      <td>2009</td>
    </tr>
    <tr>
      <td>MD</td>
      <td>Sample Medical College</td>
      <td>2014</td>
    </tr>
  </table>
  <footer>
    <p><span class="ink">S. Mitra</span><br />Registrar</p>
  </footer>
</section>
<section id="discharge">
  <header>
    <h1>Riverside Sample Hospital</h1>
    Discharge summary
  </header>
  <p>Ward: Ophthalmology day care</p>
  <h2>Diagnosis</h2>
  <p>Senile cataract, right eye.</p>
  <h2>Procedure</h2>
  <p>
    Phacoemulsification with a foldable lens, under topical anaesthesia. Recovery was uneventful.
  </p>
  <h2>Advice</h2>
  <ul>
    <li>Use the eye drops four times a day for four weeks.</li>
    <li>Keep water out of the eye for one week.</li>
    <li>Review after seven days.</li>
  </ul>
  <footer>
    <p><span class="ink">R. Ghosh</span><br />Consultant surgeon</p>
  </footer>
</section>
